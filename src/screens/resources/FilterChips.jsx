import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { useIsNarrow } from '../../components/useIsNarrow';
import { spacing } from '../../theme';

/** A chip that opens a sheet of `options`, which are `{key, label}`. The key null is "any". */
function MenuChip({ label, icon, anyLabel, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const selected = options.find(({ key }) => key === value);

  function selectOption(key) {
    setIsOpen(false);
    onChange(key);
  }

  return (
    <>
      <Chip
        role="button"
        icon={selected || isNarrow ? icon : undefined}
        trailingIcon="chevron-down"
        label={selected?.label ?? (isNarrow ? null : label)}
        aria-label={label}
        aria-valuetext={selected?.label ?? anyLabel}
        isSelected={Boolean(selected)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup">
            {[{ key: null, label: anyLabel }, ...options].map((option) => (
              <OptionRow
                key={option.key}
                label={option.label}
                isSelected={option.key === value}
                onPress={() => selectOption(option.key)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

/** The controls of `filters`, a result of `useResourceFilters`. One without options is absent. */
export function FilterChips({ filters }) {
  const { t } = useTranslation();
  const { values, options } = filters;
  const { types, locations, capacities } = options;
  if (types.length + locations.length + capacities.length === 0) return null;

  return (
    <ChipScroller style={styles.scroller}>
      {locations.length > 0 && (
        <MenuChip
          label={t('resources.location')}
          icon="map-marker-outline"
          anyLabel={t('resources.allLocations')}
          options={locations}
          value={values.locationKey}
          onChange={filters.setLocationKey}
        />
      )}
      {capacities.length > 0 && (
        <MenuChip
          label={t('resources.capacity')}
          icon="account-multiple-outline"
          anyLabel={t('resources.anyCapacity')}
          options={capacities.map((count) => ({
            key: count,
            label: t('resources.minCapacity', { count }),
          }))}
          value={values.minCapacity}
          onChange={filters.setMinCapacity}
        />
      )}
      {types.length > 0 && (
        <View role="radiogroup" aria-label={t('resources.type')} style={styles.types}>
          {[{ key: null, label: t('resources.allTypes') }, ...types].map(({ key, label }) => (
            <Chip
              key={key}
              label={label}
              isSelected={key === values.typeKey}
              onPress={() => filters.setTypeKey(key)}
            />
          ))}
        </View>
      )}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  scroller: { marginVertical: -spacing.xs },
  types: { flexDirection: 'row', gap: spacing.sm },
});

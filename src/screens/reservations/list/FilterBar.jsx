import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { LinkCard } from '../../../components/LinkCard';
import { spacing } from '../../../theme';
import { MONTH_COUNTS } from '../../../utils/reservations/reservationFilters';
import { ResourcePicker } from '../picker/ResourcePicker';

/** `onChange` receives the filters that changed. */
export function FilterBar({ filters, resources, onChange, onOpenAllMine }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <ChipScroller>
        <ResourcePicker
          variant="chip"
          label={t('reservations.picker.label')}
          resources={resources}
          value={filters.resourceId}
          onChange={(resourceId) => onChange({ resourceId })}
        />
        <Chip
          role="checkbox"
          icon="account-outline"
          label={t('reservations.mine')}
          isSelected={filters.isMine}
          onPress={() => onChange({ isMine: !filters.isMine })}
        />
      </ChipScroller>
      <ChipGroup role="radiogroup" aria-label={t('reservations.window')}>
        {MONTH_COUNTS.map((monthCount) => (
          <Chip
            key={monthCount}
            label={t('reservations.months', { count: monthCount })}
            isSelected={monthCount === filters.monthCount}
            onPress={() => onChange({ monthCount })}
          />
        ))}
      </ChipGroup>
      <LinkCard
        icon="history"
        label={t('reservations.allMine.link')}
        onPress={onOpenAllMine}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.xs },
  link: { marginTop: spacing.sm },
});

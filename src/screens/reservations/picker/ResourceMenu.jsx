import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { createThemedStyles, radii, sizes, spacing, usePalette } from '../../../theme';

function ResourceOption({ option, isSelected }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="radio"
      aria-label={option.name}
      aria-checked={isSelected}
      style={styles.option}
    >
      <Icon name={option.icon} color="link" />
      <Text variant={isSelected ? 'strong' : 'body'} style={styles.name}>
        {option.name}
      </Text>
      {isSelected && <Icon name="check" size={20} color="link" />}
    </View>
  );
}

/** The searchable list that `ref.current.open()` shows under the parent view. */
export function ResourceMenu({ ref, label, options, value, onSelect, menuStyle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [searchText, setSearchText] = useState('');

  return (
    <Dropdown
      ref={ref}
      search
      data={options}
      labelField="name"
      valueField="id"
      value={value}
      onChange={onSelect}
      onChangeText={setSearchText}
      autoScroll={false}
      inverted={false}
      activeColor={palette.brandTint}
      style={StyleSheet.absoluteFill}
      containerStyle={[styles.menu, menuStyle]}
      // The library's own trigger has no role, so it is left empty and only anchors the menu.
      selectedTextProps={{ style: styles.hidden }}
      renderRightIcon={() => null}
      renderItem={(option, isSelected) => (
        <ResourceOption option={option} isSelected={isSelected} />
      )}
      renderInputSearch={(filterOptions) => (
        <TextField
          isLabelHidden
          icon="magnify"
          label={t('reservations.picker.search')}
          placeholder={t('reservations.picker.search')}
          autoCorrect={false}
          value={searchText}
          onChangeText={filterOptions}
          style={styles.search}
          inputStyle={styles.searchInput}
        />
      )}
      flatListProps={{
        accessibilityLabel: label,
        // The library lets the keyboard cover the last options.
        keyboardDismissMode: 'on-drag',
        ListEmptyComponent: (
          <Text color="secondaryText" style={styles.noMatch}>
            {t('reservations.picker.noMatch')}
          </Text>
        ),
      }}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  hidden: { display: 'none' },
  menu: {
    // The library adds Android's status bar height, which an edge-to-edge window already includes.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.lg,
    backgroundColor: palette.card,
    boxShadow: palette.floatingShadow,
  },
  search: { padding: spacing.sm },
  searchInput: { minHeight: sizes.touchTarget },
  option: {
    minHeight: sizes.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1, paddingVertical: spacing.sm },
  noMatch: { padding: spacing.lg, textAlign: 'center' },
}));

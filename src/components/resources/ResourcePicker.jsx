import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { createThemedStyles, radii, sizes, spacing, usePalette } from '../../theme';
import { Chip } from '../Chip';
import { FieldLabel } from '../FieldLabel';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';
import { useFieldStyles } from '../useFieldStyles';
import { getResourceIcon } from './getResourceIcon';
import { ResourceSheet } from './ResourceSheet';

const ALL_RESOURCES_ID = 'all';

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
function ResourceMenu({ ref, label, options, value, onSelect, menuStyle }) {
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

/**
 * Chooses one of `resources`; its search ignores case and diacritics. The "chip" variant is a
 * filter and also offers "All resources", for which `onChange` receives null.
 */
export function ResourcePicker({ resources, value, onChange, variant = 'field', label, error }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { width } = useWindowDimensions();
  const menuRef = useRef(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isChip = variant === 'chip';
  const selected = resources?.find(({ id }) => id === value);
  const text = selected?.name ?? t(`reservations.picker.${isChip ? 'all' : 'choose'}`);

  // Copies, because the library writes an index into each option.
  const options = useMemo(
    () => [
      ...(isChip
        ? [{ id: ALL_RESOURCES_ID, name: t('reservations.picker.all'), icon: 'view-grid-outline' }]
        : []),
      ...(resources ?? []).map(({ id, name, type }) => ({ id, name, icon: getResourceIcon(type) })),
    ],
    [resources, isChip, t],
  );

  async function openMenu() {
    Keyboard.dismiss();
    const isVoiceOverOn =
      Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
    if (isVoiceOverOn) setIsSheetOpen(true);
    else menuRef.current?.open();
  }

  const triggerProps = { 'aria-label': label, 'aria-valuetext': text, onPress: openMenu };
  const menuProps = {
    label,
    options,
    value: selected?.id ?? ALL_RESOURCES_ID,
    onSelect: ({ id }) => onChange(id === ALL_RESOURCES_ID ? null : id),
  };
  const menu = isSheetOpen ? (
    <ResourceSheet {...menuProps} onClose={() => setIsSheetOpen(false)} />
  ) : (
    <ResourceMenu
      {...menuProps}
      ref={menuRef}
      menuStyle={isChip && { left: spacing.xl, width: width - 2 * spacing.xl }}
    />
  );

  if (isChip) {
    return (
      <View style={styles.chip}>
        {menu}
        <Chip
          role="button"
          label={text}
          trailingIcon="chevron-down"
          isSelected={Boolean(selected)}
          {...triggerProps}
        />
      </View>
    );
  }
  return (
    <View style={fieldStyles.field}>
      <FieldLabel label={label} />
      <View>
        {menu}
        <Touchable style={[fieldStyles.frame, error && fieldStyles.invalid]} {...triggerProps}>
          <Icon name={selected ? getResourceIcon(selected.type) : 'view-grid-outline'} size={20} />
          <Text variant="input" color={selected ? 'text' : 'secondaryText'} style={styles.name}>
            {text}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
      </View>
      {error ? <Notice message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: { maxWidth: '100%' },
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

import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/FieldLabel';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { getResourceIcon } from '../../../components/resources/getResourceIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFieldStyles } from '../../../components/useFieldStyles';
import { spacing } from '../../../theme';
import { ResourceMenu } from './ResourceMenu';
import { ResourceSheet } from './ResourceSheet';

const ALL_RESOURCES_ID = 'all';

/**
 * Chooses one of `resources`; its search ignores case and diacritics. The "chip" variant is a
 * filter and also offers "All resources", for which `onChange` receives null.
 */
export function ResourcePicker({ resources, value, onChange, variant = 'field', label, error }) {
  const { t } = useTranslation();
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
      ...(resources ?? []).map((resource) => ({
        id: resource.id,
        name: resource.name,
        icon: getResourceIcon(resource),
      })),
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
          <Icon name={selected ? getResourceIcon(selected) : 'view-grid-outline'} size={20} />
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

const styles = StyleSheet.create({
  // A long name leaves the neighbouring filter in view.
  chip: { maxWidth: 220 },
  name: { flex: 1, paddingVertical: spacing.sm },
});

import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, sizes, spacing, textStyles, usePalette } from '../theme';
import { countCodePoints } from '../utils/text';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { Notice } from './Notice';
import { MAX_FONT_SCALE } from './Text';
import { useFieldStyles } from './useFieldStyles';

/**
 * A labelled input; other props, `ref` included, go to TextInput. `maxLength` shows a counter and
 * does not truncate, so pasted text is never lost. `accessory` renders at the trailing edge.
 */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  maxLength,
  accessory,
  onBlur,
  style,
  inputStyle,
  isCompact = false,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[fieldStyles.field, style]}>
      {!isLabelHidden && (
        <FieldLabel
          label={label}
          length={countCodePoints(inputProps.value)}
          maxLength={maxLength}
        />
      )}
      <View
        style={[
          fieldStyles.frame,
          isCompact && styles.compact,
          accessory && styles.frameWithAccessory,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.secondaryText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isCompact && styles.compact,
            inputStyle,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error ? <Notice message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frameWithAccessory: { paddingRight: spacing.xs },
  input: {
    // No line height, with which iOS draws the text of a single-line input off centre.
    fontSize: textStyles.input.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    color: palette.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  compact: { minHeight: sizes.touchTarget },
  multiline: {
    minHeight: 84,
    maxHeight: 180,
    paddingTop: 15,
    paddingBottom: 15,
    textAlignVertical: 'top',
  },
}));

import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../theme';
import { useContentStyle } from './Screen';

// Room for an ActionBar above the keyboard, and for the focused field's error.
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.xxl;

/** The scrolling body of a form or a detail screen. It keeps the focused field above the keyboard. */
export function ScrollContent(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

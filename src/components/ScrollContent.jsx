import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../theme';
import { ActionBarHeightContext, useContentStyle } from './Screen';

// Space under the focused field for its error and a button.
const MIN_KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.xxl;

/** The scrolling body of a form or a detail screen. It keeps the focused field above the keyboard. */
export function ScrollContent(props) {
  const [actionBarHeight] = useContext(ActionBarHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={Math.max(MIN_KEYBOARD_CLEARANCE, actionBarHeight + spacing.xxl)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ActionBar } from './ActionBar';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';

test('the focused field stays above an action bar that a notice has made taller', () => {
  render(
    <Screen>
      <ScrollContent />
      <ActionBar>
        <Text>Offline</Text>
      </ActionBar>
    </Screen>,
  );

  fireEvent(screen.getByText('Offline'), 'layout', { nativeEvent: { layout: { height: 220 } } });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(220);
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';

/** Replaces the whole app while it cannot continue without a restart. */
export function RestartScreen({ note, onRestart, ...stateProps }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState {...stateProps}>
          <Button icon="restart" label={t('recovery.restart')} onPress={onRestart} />
          {note ? (
            <Text variant="caption" color="secondaryText" style={styles.note}>
              {note}
            </Text>
          ) : null}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
});

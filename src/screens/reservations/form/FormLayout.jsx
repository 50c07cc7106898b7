import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardSheet } from '../../../components/ConfirmSheet';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { WriteNotice } from '../../../components/WriteNotice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useServices } from '../../../hooks/useRuntime';
import { useFormatters } from '../../../i18n/useFormatters';
import { DescriptionFields } from './DescriptionFields';
import { IntervalCard } from './IntervalCard';

function hasIntervalError(error) {
  return Boolean(error?.fieldErrors?.start ?? error?.fieldErrors?.end);
}

/**
 * The screen that creating and editing share. `mutation` is the write behind the main button, and
 * `onSubmit(values)` runs it and resolves with its result. `header` is rendered above the times,
 * `options` below the description, and `children` at the end. `writeError` is the failure of the
 * last request that could have saved something.
 */
export function FormLayout({
  title,
  subtitle,
  form,
  guard,
  limits,
  reservationId,
  isInstant,
  mutation,
  writeError,
  errorDetail,
  submitLabel,
  header,
  options,
  onIntervalChange,
  onWaitlistJoined,
  onSubmit,
  children,
}) {
  const navigation = useNavigation();
  const { t, formatFieldError } = useFormatters();
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const scrollViewRef = useRef(null);
  const intervalOffsetRef = useRef(0);
  const descriptionError = mutation.error?.fieldErrors?.description;
  const isErrorInline =
    hasIntervalError(mutation.error) || descriptionError || mutation.error?.fieldErrors?.recurrence;
  const [mayBeSaved, setMayBeSaved] = useState(false);
  if (writeError?.isOutcomeUnknown && !mayBeSaved) setMayBeSaved(true);

  function scrollToError(offset) {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({ y: offset });
  }

  async function handleValid(values) {
    Keyboard.dismiss();
    const { error } = await onSubmit(values);
    if (hasIntervalError(error)) scrollToError(intervalOffsetRef.current);
    else if (error?.fieldErrors?.description) form.setFocus('description');
    else if (error?.fieldErrors?.recurrence) scrollViewRef.current?.scrollToEnd();
  }

  // react-hook-form itself focuses an invalid description.
  function handleInvalid(errors) {
    haptics.notifyError();
    if (errors.resourceId) scrollToError(0);
    else if (errors.interval) scrollToError(intervalOffsetRef.current);
  }

  function handleIntervalChange() {
    mutation.clearError();
    onIntervalChange?.();
  }

  return (
    <Screen>
      <NavigationBar title={title} subtitle={subtitle} onBack={navigation.goBack} />
      <ScrollContent ref={scrollViewRef}>
        {header}
        <View
          testID="interval-card"
          onLayout={({ nativeEvent }) => (intervalOffsetRef.current = nativeEvent.layout.y)}
        >
          <IntervalCard
            control={form.control}
            limits={limits}
            reservationId={reservationId}
            isInstant={isInstant}
            saveError={mutation.error}
            onChange={handleIntervalChange}
            onWaitlistJoined={onWaitlistJoined}
          />
        </View>
        <Card>
          <DescriptionFields
            control={form.control}
            error={descriptionError && formatFieldError(descriptionError)}
            onChangeText={hasIntervalError(mutation.error) ? undefined : mutation.clearError}
          />
          {options}
        </Card>
        <Text variant="caption" color="secondaryText" style={styles.hint}>
          {t(isInstant ? 'form.instantHint' : 'form.reviewHint')}
        </Text>
        {children}
      </ScrollContent>
      <ActionBar>
        <WriteNotice
          error={isErrorInline ? null : mutation.error}
          errorDetail={errorDetail}
          isOffline={isOffline}
        />
        <Button
          label={submitLabel ?? t('common.save')}
          isBusy={mutation.isPending}
          isDisabled={isOffline}
          onPress={() => form.handleSubmit(handleValid, handleInvalid)()}
        />
      </ActionBar>
      <DiscardSheet guard={guard} message={mayBeSaved ? t('form.mayBeSaved') : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { DiscardSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/FormTextField';
import { IntervalFields } from '../../components/IntervalFields';
import { NavigationBar } from '../../components/NavigationBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { WriteNotice } from '../../components/WriteNotice';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useResource } from '../../hooks/resources/useResources';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { findReusedKeyError } from '../../utils/findReusedKeyError';
import { createDaytimeInput } from '../../utils/reservations/defaultSlot';
import { createTextSchema } from '../../utils/textSchema';
import { resolveIntervalInput, validateIntervalInput } from '../../utils/time/intervalInput';
import { toInterval } from '../../utils/time/timeRanges';
import { toDateString } from '../../utils/time/wallClock';
import { useAddBlackout } from './useBlackouts';
import { widenToWholeDays } from './wholeDays';

const MAX_REASON_LENGTH = 200;

const blackoutSchema = z.object({
  reason: createTextSchema({ maxLength: MAX_REASON_LENGTH, isRequired: true }),
  interval: z.custom((input) => Object.keys(validateIntervalInput(input)).length === 0),
});

/** A blackout may start in the past, so the server's `in_past` is about its end. */
function getFieldErrors(error) {
  const fieldErrors = error?.fieldErrors ?? {};
  if (fieldErrors.end?.code !== 'in_past') return fieldErrors;
  return { ...fieldErrors, end: { code: 'in_past', params: { context: 'end' } } };
}

/** The period that Save will close, in words. It is absent while the times are invalid. */
function PeriodSummary({ input }) {
  const { t, formatClosedPeriod, formatDuration } = useFormatters();
  const { start, end, minutes } = resolveIntervalInput(input);
  if (!(minutes > 0)) return null;
  return (
    <Notice
      isPinned
      tone="brand"
      icon="calendar-remove-outline"
      caption={t('blackouts.summary', { duration: formatDuration(minutes) })}
      message={formatClosedPeriod(start, end)}
    />
  );
}

export function BlackoutFormScreen({ navigation, route }) {
  const { resourceId } = route.params;
  const { t, formatFieldError } = useFormatters();
  const toast = useToast();
  const isOffline = useIsOffline();
  const now = useCurrentMinute();
  const resource = useResource(resourceId).data;
  const addition = useAddBlackout(resourceId);

  const [defaultValues] = useState(() => ({ reason: '', interval: createDaytimeInput(now) }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(blackoutSchema),
    defaultValues,
  });
  const { field: intervalField } = useController({ control, name: 'interval' });
  const guard = useDiscardGuard(formState.isDirty);
  const fieldErrors = getFieldErrors(addition.error);
  const hasInlineError = fieldErrors.reason || fieldErrors.start || fieldErrors.end;

  const handleSave = handleSubmit(async ({ reason, interval }) => {
    const { data, error } = await addition.run({
      reason,
      ...toInterval(resolveIntervalInput(interval)),
    });
    // The form was changed after a save whose response was lost. The list shows what that stored.
    if (!data && !findReusedKeyError(error)) return;

    if (data) toast.showSuccess(t('blackouts.added'));
    else toast.showError(t('blackouts.addedEarlier'));
    guard.allowLeaving();
    if (!navigation.isFocused()) return;
    if (data?.affectedReservations.length > 0) {
      navigation.replace('AffectedReservations', { resourceId, blackoutId: data.id });
    } else {
      navigation.goBack();
    }
  });

  function handleIntervalChange(input) {
    addition.clearError();
    intervalField.onChange(input);
  }

  return (
    <Screen>
      <NavigationBar
        title={t('blackouts.new')}
        subtitle={resource?.name}
        onBack={navigation.goBack}
      />
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="reason"
            label={t('blackouts.reason')}
            placeholder={t('blackouts.reasonPlaceholder')}
            maxLength={MAX_REASON_LENGTH}
            returnKeyType="done"
            error={fieldErrors.reason && formatFieldError(fieldErrors.reason)}
            onChangeText={addition.clearError}
          />
          <IntervalFields
            value={intervalField.value}
            errors={{ ...fieldErrors, ...validateIntervalInput(intervalField.value) }}
            minimumDate={toDateString(now)}
            onChange={handleIntervalChange}
          />
          <ChipGroup>
            <Chip
              role="button"
              icon="calendar-today"
              label={t('blackouts.wholeDay')}
              onPress={() => handleIntervalChange(widenToWholeDays(intervalField.value))}
            />
          </ChipGroup>
        </Card>
        <Text variant="caption" color="secondaryText">
          {t('blackouts.formHint')}
        </Text>
      </ScrollContent>
      <ActionBar>
        <PeriodSummary input={intervalField.value} />
        <WriteNotice error={hasInlineError ? null : addition.error} isOffline={isOffline} />
        <Button
          label={t('common.save')}
          isBusy={addition.isPending}
          isDisabled={isOffline}
          onPress={handleSave}
        />
      </ActionBar>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

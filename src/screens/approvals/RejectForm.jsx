import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { WriteNotice } from '../../components/WriteNotice';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useCachedReservation } from '../../hooks/reservations/useCachedReservation';
import { formatDateSpan } from '../../i18n/formatRecurrence';
import { useFormatters } from '../../i18n/useFormatters';
import { createTextSchema } from '../../utils/textSchema';

const MAX_REASON_LENGTH = 200;
const schema = z.object({ reason: createTextSchema({ maxLength: MAX_REASON_LENGTH }) });

/** `onSubmit(reservations, reason)` receives the reservations at the versions on display. */
export function RejectForm({
  reservations,
  defaultReason,
  error,
  isBusy,
  onChangeReason,
  onSubmit,
}) {
  const formatters = useFormatters();
  const { t, formatInterval } = formatters;
  const isOffline = useIsOffline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { reason: defaultReason },
  });

  // After `version_mismatch`, a single reservation shows its new times and can be sent again.
  const first = useCachedReservation(reservations[0].id) ?? reservations[0];
  const isSingle = reservations.length === 1;
  const submit = handleSubmit(({ reason }) => onSubmit(isSingle ? [first] : reservations, reason));

  return (
    <>
      <View>
        <Text variant="strong">
          {first.userDisplayName} · {first.resourceName}
        </Text>
        <Text color="secondaryText">
          {isSingle
            ? formatInterval(first.start, first.end)
            : formatDateSpan(reservations, formatters)}
        </Text>
      </View>
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('approvals.rejectSheet.reason')}
        placeholder={t('approvals.rejectSheet.placeholder', { name: first.userDisplayName })}
        maxLength={MAX_REASON_LENGTH}
        onChangeText={onChangeReason}
      />
      <WriteNotice error={error} isOffline={isOffline} />
      <Button
        variant="danger"
        label={t('approvals.rejectSheet.confirm', { count: reservations.length })}
        isBusy={isBusy}
        isDisabled={isOffline}
        onPress={submit}
      />
    </>
  );
}

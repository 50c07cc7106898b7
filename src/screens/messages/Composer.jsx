import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme';
import { countCodePoints } from '../../utils/text';
import { MAX_MESSAGE_LENGTH, messageSchema } from './messageDraft';
import { useMessageDraft } from './useMessageDraft';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH - 200;

export function Composer({ resourceId, thread, onDelivered }) {
  const { t, formatWriteError } = useFormatters();
  const isOffline = useIsOffline();
  const {
    text: draftText,
    setText,
    sending,
    isEarlierTextDelivered,
  } = useMessageDraft(resourceId, thread, onDelivered);
  const { control, handleSubmit, getValues, reset } = useForm({
    defaultValues: { body: draftText },
    resolver: zodResolver(messageSchema),
  });

  // A confirmed send shortens the draft, even one started before this screen was opened again.
  useEffect(() => {
    if (getValues('body') !== draftText) reset({ body: draftText });
  }, [draftText, getValues, reset]);

  const length = countCodePoints(draftText);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  return (
    <ActionBar isSticky={false}>
      {sending.error && (
        <Notice
          isPinned
          message={t(
            sending.error.isOfflineCause ? 'messages.sendUnconfirmed' : 'messages.sendFailed',
          )}
          detail={formatWriteError(sending.error, isOffline)}
        />
      )}
      {isEarlierTextDelivered && (
        <Notice
          isAnnounced
          isPinned
          tone="warning"
          message={t('messages.earlierDelivered')}
          detail={t('messages.earlierDeliveredHint')}
        />
      )}
      {isTooLong && (
        <Notice isPinned message={t('fieldErrors.too_long', { count: MAX_MESSAGE_LENGTH })} />
      )}
      {isOffline && !sending.error && (
        <Text variant="caption" color="secondaryText">
          {t('messages.offline')}
        </Text>
      )}
      {length >= MIN_COUNTED_LENGTH && (
        <Text variant="caption" color={isTooLong ? 'danger' : 'secondaryText'}>
          {length}/{MAX_MESSAGE_LENGTH}
        </Text>
      )}
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="body"
          multiline
          isLabelHidden
          label={t('messages.label')}
          placeholder={t('messages.placeholder')}
          onChangeText={setText}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('messages.send')}
          isBusy={sending.isPending}
          isDisabled={isOffline || length === 0 || isTooLong}
          onPress={handleSubmit(({ body }) => sending.run(body))}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: sizes.control - 2, maxHeight: 128 },
});

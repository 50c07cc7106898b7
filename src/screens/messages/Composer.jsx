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
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing } from '../../theme';
import { countCodePoints } from '../../utils/text';
import { MAX_MESSAGE_LENGTH, messageSchema } from './messageDraft';
import { useDraft, useSendMessage } from './useThread';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH - 200;

export function Composer({ resourceId, onSent }) {
  const { t, formatWriteError } = useFormatters();
  const isOffline = useIsOffline();
  const { requestPermission } = useNotificationPermission();
  const [draftText, setDraftText] = useDraft(resourceId);
  const sendMessage = useSendMessage(resourceId);
  const { control, handleSubmit, getValues, reset } = useForm({
    defaultValues: { body: draftText },
    resolver: zodResolver(messageSchema),
  });

  // A confirmed send shortens the draft, even one started before this screen was opened again.
  useEffect(() => {
    if (getValues('body') !== draftText) reset({ body: draftText });
  }, [draftText, getValues, reset]);

  function handleChangeText(text) {
    setDraftText(text);
    sendMessage.clearError();
  }

  async function submitMessage({ body }) {
    const { data } = await sendMessage.run(body);
    if (!data) return;
    onSent();
    await requestPermission();
  }

  const length = countCodePoints(draftText);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  return (
    <ActionBar isSticky={false}>
      {sendMessage.error && (
        <Notice
          isPinned
          message={t('messages.sendFailed')}
          detail={formatWriteError(sendMessage.error, isOffline)}
        />
      )}
      {isTooLong && (
        <Notice isPinned message={t('fieldErrors.too_long', { count: MAX_MESSAGE_LENGTH })} />
      )}
      {isOffline && !sendMessage.error && (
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
          onChangeText={handleChangeText}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('messages.send')}
          isBusy={sendMessage.isPending}
          isDisabled={isOffline || length === 0 || isTooLong}
          onPress={handleSubmit(submitMessage)}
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

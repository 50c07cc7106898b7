import { IconButton } from '../../components/IconButton';
import { useToast } from '../../hooks/useToast';
import { useFormatters } from '../../i18n/useFormatters';
import { useSubscriptionChange } from './useThread';

/** Mutes the thread for a user whom it notifies, and follows it for any other. */
export function SubscriptionButton({ resourceId, isRecipient, isDisabled }) {
  const { t, formatError } = useFormatters();
  const toast = useToast();
  const change = useSubscriptionChange(resourceId);
  const state = isRecipient ? 'muted' : 'following';

  async function handlePress() {
    const { data, error } = await change.run(state);
    if (error) toast.showError(formatError(error));
    if (data) toast.showSuccess(t(`messages.subscription.${state}`));
  }

  return (
    <IconButton
      icon={isRecipient ? 'bell-ring-outline' : 'bell-off-outline'}
      label={t(isRecipient ? 'messages.mute' : 'messages.follow')}
      isBusy={change.isPending}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}

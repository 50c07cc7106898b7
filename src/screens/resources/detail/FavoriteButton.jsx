import { IconButton } from '../../../components/IconButton';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useToast } from '../../../hooks/useToast';
import { useFormatters } from '../../../i18n/useFormatters';
import { useFavorite } from './useFavorite';

export function FavoriteButton({ resource: { id, isFavorite } }) {
  const { t, formatError } = useFormatters();
  const toast = useToast();
  const isOffline = useIsOffline();
  const change = useFavorite(id);

  async function toggleFavorite() {
    const { error } = await change.run(!isFavorite);
    if (error) toast.showError(formatError(error));
  }

  return (
    <IconButton
      variant={isFavorite ? 'selected' : 'outlined'}
      icon={isFavorite ? 'star' : 'star-outline'}
      label={t(isFavorite ? 'resources.removeFavorite' : 'resources.addFavorite')}
      isBusy={change.isPending}
      isDisabled={isOffline}
      onPress={toggleFavorite}
    />
  );
}

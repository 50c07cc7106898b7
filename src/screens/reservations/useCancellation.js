import { useTranslation } from 'react-i18next';

import { useStatusChange } from '../../hooks/reservations/useStatusChange';
import { useToast } from '../../hooks/useToast';
import { isApproved } from '../../utils/reservations/statuses';

/**
 * `useStatusChange` for a cancellation or a release, with a toast that states how many reservations changed.
 * @param {'cancel' | 'release'} [action]
 */
export function useCancellation(action = 'cancel') {
  const { t } = useTranslation();
  const toast = useToast();
  const change = useStatusChange(action);

  function reportResults(results) {
    const totalCount = results.length;
    const changedCount = results.filter(({ error }) => !error).length;
    if (changedCount < totalCount) {
      toast.showError(t(`series.results.${action}`, { changedCount, totalCount }));
    } else if (isApproved(results[0].reservation)) {
      toast.showSuccess(t('actions.ended'));
    } else {
      toast.showSuccess(t(`series.done.${action}`, { count: totalCount }));
    }
  }

  async function run(reservations, reason) {
    const outcome = await change.run(reservations, reason);
    if (outcome.data) reportResults(outcome.data.results);
    return outcome;
  }

  return { ...change, run };
}

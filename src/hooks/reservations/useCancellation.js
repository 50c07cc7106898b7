import { useTranslation } from 'react-i18next';

import { useToast } from '../useToast';
import { useStatusChange } from './useStatusChange';

/** `useStatusChange('cancel')`, with a toast that says how many reservations were cancelled. */
export function useCancellation() {
  const { t } = useTranslation();
  const toast = useToast();
  const cancellation = useStatusChange('cancel');

  function reportResults(results) {
    const totalCount = results.length;
    const changedCount = results.filter(({ error }) => !error).length;
    if (changedCount === totalCount) {
      toast.showSuccess(t('series.cancelled', { count: totalCount }));
    } else {
      toast.showError(t('series.results.cancel', { changedCount, totalCount }));
    }
  }

  async function run(reservations) {
    const outcome = await cancellation.run(reservations);
    if (outcome.data) reportResults(outcome.data);
    return outcome;
  }

  return { ...cancellation, run };
}

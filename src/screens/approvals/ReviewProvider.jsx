import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useStatusChange } from '../../hooks/reservations/useStatusChange';
import { useToast } from '../../hooks/useToast';
import { OccurrenceResults } from './OccurrenceResults';
import { RejectForm } from './RejectForm';

const DOUBLE_TAP_INTERVAL_MS = 300;
const SUCCESS_KEYS = { approve: 'approvals.approved', reject: 'approvals.rejected' };

const ReviewContext = createContext(null);

export function useReviewContext() {
  return useContext(ReviewContext);
}

/**
 * Wraps a screen that has review controls. It hosts the reject form and the results of a series,
 * which outlive the control that opened them, in one Sheet: iOS cannot swap two modals.
 */
export function ReviewProvider({ children }) {
  const { t } = useTranslation();
  const toast = useToast();
  const rejection = useStatusChange('reject');
  const [rowsToReject, setRowsToReject] = useState(null);
  const [report, setReport] = useState(null);
  const [reasonDrafts] = useState(() => new Map());
  const lastApprovalTimeRef = useRef(-Infinity);

  const review = useMemo(
    () => ({
      openRejectForm: setRowsToReject,

      reportResults(action, results) {
        if (results.some(({ error }) => error)) setReport({ action, results });
        else toast.showSuccess(t(SUCCESS_KEYS[action], { count: results.length }));
      },

      /** False for the second tap of a double tap, which may land on the card that moved up. */
      acceptApprovalPress() {
        const elapsedMs = performance.now() - lastApprovalTimeRef.current;
        lastApprovalTimeRef.current = performance.now();
        return elapsedMs > DOUBLE_TAP_INTERVAL_MS;
      },
    }),
    [t, toast],
  );

  async function reject(reservations, reason) {
    const { data: results } = await rejection.run(reservations, reason || undefined);
    if (!results) return;
    setRowsToReject(null);
    review.reportResults('reject', results);
  }

  function closeRejectForm() {
    if (rejection.isPending) return;
    setRowsToReject(null);
    rejection.clearError();
  }

  function renderSheet() {
    if (report) {
      const closeReport = () => setReport(null);
      const title = t(`series.results.${report.action}`, {
        changedCount: report.results.filter(({ error }) => !error).length,
        totalCount: report.results.length,
      });
      return (
        <Sheet
          title={title}
          onClose={closeReport}
          footer={<Button variant="secondary" label={t('common.done')} onPress={closeReport} />}
        >
          <OccurrenceResults results={report.results} />
        </Sheet>
      );
    }
    if (!rowsToReject) return null;

    const [{ id }] = rowsToReject;
    const title = t('approvals.rejectSheet.title', { count: rowsToReject.length });
    return (
      <Sheet title={title} onClose={closeRejectForm}>
        <RejectForm
          reservations={rowsToReject}
          defaultReason={reasonDrafts.get(id) ?? ''}
          error={rejection.error}
          isBusy={rejection.isPending}
          onChangeReason={(reason) => reasonDrafts.set(id, reason)}
          onSubmit={reject}
        />
      </Sheet>
    );
  }

  return (
    <ReviewContext value={review}>
      {children}
      {renderSheet()}
    </ReviewContext>
  );
}

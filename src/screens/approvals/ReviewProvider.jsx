import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useStatusChange } from '../../hooks/reservations/useStatusChange';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useToast } from '../../hooks/useToast';
import { getLayoutKey } from './approvalRequests';
import { OccurrenceResults } from './OccurrenceResults';
import { RejectForm } from './RejectForm';
import { usePressGuard } from './usePressGuard';

const ReviewContext = createContext(null);

const hasRefusal = (results) => results.some(({ error }) => error);

/** A typed reason belongs to exactly these reservations, at these versions. */
const getDraftKey = (reservations) => reservations.map(({ id, version }) => [id, version]).join();

export function useReviewContext() {
  return useContext(ReviewContext);
}

/**
 * Wraps a screen that shows `reservations` with review controls. It hosts the reject form and the
 * results of a series, which outlive the control that opened them, in one Sheet: iOS cannot swap
 * two modals. `noticeKey` identifies a notice that moves the controls when it comes or goes.
 */
export function ReviewProvider({ reservations, noticeKey = '', children }) {
  const { t } = useTranslation();
  const toast = useToast();
  const rejection = useStatusChange('reject');
  const layoutKey = getLayoutKey(reservations, useCurrentMinute());
  const guardProps = usePressGuard(`[${noticeKey}]${layoutKey}`);
  const [rejectForm, setRejectForm] = useState(null);
  const [report, setReport] = useState(null);
  const [reasonDrafts] = useState(() => new Map());

  const review = useMemo(
    () => ({
      guardProps,
      openRejectForm: setRejectForm,

      reportApproval({ results, competingRequests }) {
        if (hasRefusal(results)) setReport({ action: 'approve', results });
        else toast.showSuccess(t('approvals.approved', { count: results.length }));
        if (competingRequests.length === 0) return;
        // A form that the reviewer opened during the request is not replaced.
        setRejectForm((form) => form ?? { cause: 'competing', reservations: competingRequests });
      },
    }),
    [guardProps, t, toast],
  );

  function describeRejection(results, reason) {
    const hasOtherReason = results.some(
      ({ reservation }) => (reservation.rejectReason ?? '') !== reason,
    );
    if (hasOtherReason) return t('approvals.rejectedEarlier');
    const key = rejectForm.cause ? 'approvals.requestsRejected' : 'approvals.rejected';
    return t(key, { count: results.length });
  }

  async function rejectReservations(shownRows, reason) {
    const { data } = await rejection.run(shownRows, reason || undefined);
    if (!data) return;
    setRejectForm(null);
    if (hasRefusal(data.results)) setReport({ action: 'reject', results: data.results });
    else toast.showSuccess(describeRejection(data.results, reason));
  }

  function closeRejectForm() {
    setRejectForm(null);
    rejection.clearError();
  }

  function renderReport({ action, results }) {
    const closeReport = () => setReport(null);
    const title = t(`series.results.${action}`, {
      changedCount: results.filter(({ error }) => !error).length,
      totalCount: results.length,
    });
    return (
      <Sheet
        title={title}
        onClose={closeReport}
        footer={<Button variant="secondary" label={t('common.done')} onPress={closeReport} />}
      >
        <OccurrenceResults results={results} />
      </Sheet>
    );
  }

  function renderRejectForm({ cause, reservations: rows }) {
    const draftKey = getDraftKey(rows);
    const defaultReason = cause ? t(`approvals.${cause}.defaultReason`) : '';
    const title = t(`approvals.${cause ?? 'rejectSheet'}.title`, { count: rows.length });
    return (
      <Sheet title={title} isBusy={rejection.isPending} onClose={closeRejectForm}>
        <RejectForm
          reservations={rows}
          cause={cause}
          defaultReason={reasonDrafts.get(draftKey) ?? defaultReason}
          mutation={rejection}
          onChangeReason={(reason) => reasonDrafts.set(draftKey, reason)}
          onSubmit={rejectReservations}
          onClose={closeRejectForm}
        />
      </Sheet>
    );
  }

  return (
    <ReviewContext value={review}>
      {children}
      {report ? renderReport(report) : rejectForm && renderRejectForm(rejectForm)}
    </ReviewContext>
  );
}

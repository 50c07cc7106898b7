import { useState } from 'react';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { WriteNotice } from '../../components/WriteNotice';
import { useIsOffline } from '../../hooks/account/useAccount';
import { formatDateSpan } from '../../i18n/formatRecurrence';
import { useFormatters } from '../../i18n/useFormatters';
import { ReasonField, useReasonForm } from '../reservations/ReasonField';
import { SheetSubject } from '../reservations/SheetSubject';
import { groupIntoRequests } from './approvalRequests';
import { EditNotice } from './EditNotice';
import { usePressGuard } from './usePressGuard';
import { useRevisedRequests } from './useRevisedRequests';

const COLLAPSED_REQUEST_COUNT = 4;

function RequestSummary({ reservations }) {
  const formatters = useFormatters();
  const [first] = reservations;
  return (
    <SheetSubject
      name={`${first.userDisplayName} · ${first.resourceName}`}
      times={
        reservations.length === 1
          ? formatters.formatInterval(first.start, first.end)
          : formatDateSpan(reservations, formatters)
      }
    />
  );
}

/** The first few `requests`, so that the reason and the buttons stay near; the rest on demand. */
function RequestList({ requests }) {
  const { t } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRequests = isExpanded ? requests : requests.slice(0, COLLAPSED_REQUEST_COUNT);
  const hiddenCount = requests.length - shownRequests.length;
  return (
    <>
      {shownRequests.map(({ key, reservations }) => (
        <RequestSummary key={key} reservations={reservations} />
      ))}
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="text"
          label={t('approvals.rejectSheet.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

/**
 * `onSubmit(reservations, reason)` receives the reservations at the versions on display. After an
 * owner's edit, the reviewer must accept the new details before the form can be sent.
 * @param {'competing' | 'past'} [props.cause] Why the app offers to reject these together.
 */
export function RejectForm({
  reservations: initialRows,
  cause,
  defaultReason,
  mutation,
  onChangeReason,
  onSubmit,
  onClose,
}) {
  const { t } = useFormatters();
  const isOffline = useIsOffline();
  const { control, handleSubmit } = useReasonForm({ defaultReason });
  const [reservations, setReservations] = useState(initialRows);
  const revisedRows = useRevisedRequests(reservations);
  const editedRows = revisedRows.filter((row) => !reservations.includes(row));
  const requests = groupIntoRequests(reservations);
  const count = reservations.length;
  // An edit swaps the buttons, and the offer for competing requests opens under the finger.
  const guardProps = usePressGuard(`[${editedRows.map(({ version }) => version)}]`, {
    isInitiallyActive: cause === 'competing',
  });

  function acceptEdits() {
    mutation.clearError();
    setReservations(revisedRows);
  }

  return (
    <>
      {cause && <Text color="secondaryText">{t(`approvals.${cause}.message`)}</Text>}
      <RequestList requests={requests} />
      <ReasonField
        control={control}
        label={t('approvals.rejectSheet.reason')}
        placeholder={
          requests.length === 1
            ? t('approvals.rejectSheet.placeholder', { name: reservations[0].userDisplayName })
            : t('approvals.rejectSheet.placeholderMany')
        }
        onChangeText={onChangeReason}
      />
      {editedRows.length > 0 ? (
        <EditNotice reservations={editedRows} guardProps={guardProps} onAccept={acceptEdits} />
      ) : (
        <>
          <WriteNotice error={mutation.error} isOffline={isOffline} />
          <Button
            variant="danger"
            label={t(`approvals.rejectSheet.${cause ? 'confirmRequests' : 'confirm'}`, { count })}
            isBusy={mutation.isPending}
            isDisabled={isOffline}
            onPress={handleSubmit(({ reason }) => onSubmit(reservations, reason))}
            {...guardProps}
          />
        </>
      )}
      {cause && (
        <Button
          variant="secondary"
          label={t('approvals.rejectSheet.leavePending')}
          isDisabled={mutation.isPending}
          onPress={onClose}
          {...guardProps}
        />
      )}
    </>
  );
}

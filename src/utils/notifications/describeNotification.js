const REVIEW_STATUSES = ['approved', 'rejected', 'cancelled'];

function getKind({ type, params }) {
  if (type === 'message_new') return 'message';
  if (type === 'reservation_new') return 'requested';
  const isKnownReview = type === 'reservation_reviewed' && REVIEW_STATUSES.includes(params.status);
  return isKnownReview ? params.status : 'unknown';
}

function listDetails(kind, params, { t, formatInterval }) {
  const { actorDisplayName, preview, start, end, reason, occurrenceCount } = params;
  if (kind === 'message') return [`${actorDisplayName}: ${preview}`];

  const interval = formatInterval(start, end);
  const time = occurrenceCount > 1 ? t('inbox.seriesStart', { interval }) : interval;
  if (kind === 'requested') return [actorDisplayName, time];
  return reason ? [time, t('inbox.reason', { reason })] : [time];
}

/**
 * Writes a notification in the app's language, as `{kind, title, details}`. One of an unknown kind
 * keeps the server's English title.
 */
export function describeNotification(notification, formatters) {
  const kind = getKind(notification);
  if (kind === 'unknown') return { kind, title: notification.title, details: [] };

  const { resourceName, occurrenceCount } = notification.params;
  return {
    kind,
    title: formatters.t(`inbox.titles.${kind}`, { resourceName, count: occurrenceCount ?? 1 }),
    details: listDetails(kind, notification.params, formatters),
  };
}

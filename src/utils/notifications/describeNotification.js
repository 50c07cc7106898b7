/** For each type, the kind of text that it gets. `params.status` selects among several. */
const KINDS = {
  message_new: { default: 'message' },
  reservation_new: { default: 'requested', approved: 'booked' },
  reservation_reviewed: { approved: 'approved', rejected: 'rejected', cancelled: 'cancelled' },
  reservation_assigned: { default: 'requestedForYou', approved: 'bookedForYou' },
  reservation_released: { cancelled: 'released', approved: 'endedEarly' },
  reservation_no_show: { default: 'noShow' },
  resource_closed: { default: 'closed' },
  slot_available: { default: 'available' },
};

// The kinds that name the person who acted, and those that end with a sentence of their own.
const ACTOR_KINDS = [
  'requested',
  'booked',
  'requestedForYou',
  'bookedForYou',
  'released',
  'endedEarly',
];
const HINTED_KINDS = ['noShow', 'closed', 'available'];

function getKind({ type, params }) {
  return KINDS[type]?.[params.status] ?? KINDS[type]?.default ?? 'unknown';
}

function listDetails(kind, params, { t, formatInterval }) {
  const { actorDisplayName, preview, start, end, reason, occurrenceCount } = params;
  if (kind === 'message') return [`${actorDisplayName}: ${preview}`];

  const interval = formatInterval(start, end);
  return [
    ACTOR_KINDS.includes(kind) && actorDisplayName,
    occurrenceCount > 1 ? t('inbox.seriesStart', { interval }) : interval,
    reason && t('inbox.reason', { reason }),
    HINTED_KINDS.includes(kind) && t(`inbox.hints.${kind}`),
  ].filter(Boolean);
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

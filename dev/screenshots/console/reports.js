// On the phone booth, the resource with check-in, every fourth past reservation is a no-show.
const RECORD_ATTENDANCE = `
  WITH changed AS (
    UPDATE reservations
    SET status = CASE WHEN id % 4 = 0 THEN 'cancelled' ELSE status END,
      checked_in_at = CASE WHEN id % 4 > 0 THEN start_at END
    WHERE status = 'approved' AND checked_in_at IS NULL AND reviewed_at = start_at - '43 hours'::interval
      AND resource_id IN (SELECT id FROM resources WHERE check_in_minutes > 0)
    RETURNING *
  )
  INSERT INTO reservation_events (reservation_id, type, start_at, end_at)
  SELECT id, 'no_show', start_at, end_at FROM changed WHERE status = 'cancelled'`;

module.exports = [
  ...['resources', 'members', 'groups', 'hours', 'reviews'].map((view) => ({
    name: `reports-${view}`,
    path: `reports?view=${view}`,
  })),
  {
    name: 'reports-no-shows',
    path: 'reports?view=member-no-shows',
    async run(page, server) {
      await server.query(RECORD_ATTENDANCE);
      await page.reload();
    },
  },
  { name: 'reports-no-match', path: 'reports?search=zeppelin' },
  { name: 'reports-reversed-period', path: 'reports?firstDay=2027-02-01&lastDay=2027-01-01' },
  { name: 'reports-empty', path: 'reports?view=members', organisation: 'empty' },
];

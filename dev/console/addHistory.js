// Eight weeks of approved hours, most in mid-morning and mid-afternoon. The hash of each hour
// decides, so every run makes the same rows.
const INSERT_RESERVATIONS = `
  INSERT INTO reservations
    (resource_id, user_id, start_at, end_at, status, created_at, updated_at, reviewed_at, reviewed_by)
  SELECT resources.id, owner.id, slot, slot + '1 hour', 'approved',
    slot - '43 hours'::interval - wait, slot - '43 hours'::interval, slot - '43 hours'::interval,
    (SELECT min(user_id) FROM resource_admins WHERE resource_id = resources.id)
  FROM resources
  CROSS JOIN generate_series(
    date_trunc('hour', $1::timestamptz) - '8 weeks'::interval, $1::timestamptz - '1 day'::interval, '1 hour'
  ) AS slot
  CROSS JOIN LATERAL (SELECT slot AT TIME ZONE 'Europe/Bucharest' AS local_time) AS local
  CROSS JOIN LATERAL (
    SELECT make_interval(mins => 10 + abs(hashtext(local_time::text) % (90 * resources.id))::int) AS wait
  ) AS review
  CROSS JOIN LATERAL (
    SELECT id FROM users ORDER BY hashtext(username || resources.name || local_time) LIMIT 1
  ) AS owner
  WHERE extract(isodow FROM local_time) <= 5
    AND abs(hashtext(resources.name || local_time) % 100)
      < ('{10,40,75,55,20,35,65,50,30,8}'::int[])[extract(hour FROM local_time) - 7]
  ON CONFLICT DO NOTHING`;

const INSERT_ACTIVITY = `
  INSERT INTO activity (occurred_at, operator_id, action, subject, details)
  SELECT $1::timestamptz - $2::interval, (SELECT min(id) FROM users WHERE is_operator AND $3), $4, $5, $6`;

// The age, whether it was done in the console, the action, its subject and its details.
const ACTIVITY = [
  ['60 days', false, 'user.create', 'elena.toma', {}],
  ['59 days', true, 'setting.update', '', { time_zone: { from: 'UTC', to: 'Europe/Bucharest' } }],
  ['58 days', true, 'import.users', 'staff.xlsx', { new: 7, changed: 1 }],
  [
    '9 days',
    true,
    'resource.set_rules',
    'Recording studio',
    { buffer_minutes: { from: 0, to: 15 } },
  ],
  ['2 days', false, 'user.revoke_sessions', 'radu.stan', {}],
  ['3 hours', true, 'reservation.cancel', 'Dacia Spring', { count: 2, reason: 'In the workshop' }],
];

const AGE_OLDEST_REQUEST = `
  UPDATE reservations SET created_at = created_at - '3 days'::interval
  WHERE id = (SELECT min(id) FROM reservations WHERE status = 'pending')`;

/** Gives the sample organisation the past that the Overview, Reports and Activity show. */
async function addHistory(query, now) {
  await query(AGE_OLDEST_REQUEST);
  await query(INSERT_RESERVATIONS, [now]);
  for (const values of ACTIVITY) await query(INSERT_ACTIVITY, [now, ...values]);
}

module.exports = { addHistory };

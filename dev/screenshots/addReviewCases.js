const dayjs = require('dayjs');

/** What Sorin holds: a closed, a running, a due, a released and a recurring reservation. */
async function addMemberCases({ factories, atTime, irina, sorin, tudor, studio, focusRoom }) {
  const reserve = (resource, start, end, values) =>
    factories.createReservation({ user: sorin, resource, start, end, ...values });
  const release = ({ id }, user, reason) =>
    user.api.post(`/reservations/${id}/release`, { reason });

  await reserve(studio, atTime(0, '09:41'), atTime(0, '10:30'), { status: 'approved' });
  await reserve(studio, atTime(0, '14:00'), atTime(0, '16:00'), {
    status: 'approved',
    description: 'Podcast, episode 12',
  });
  await reserve(focusRoom, atTime(0, '09:50'), atTime(0, '11:20'), { description: 'Writing' });
  await factories.createSeries({
    user: sorin,
    resource: focusRoom,
    start: atTime(1, '11:00'),
    end: atTime(1, '12:00'),
    description: 'One-to-one',
    descriptionShared: true,
    recurrence: { frequency: 'weekly', occurrenceCount: 5 },
  });

  const assigned = await irina.api.post('/reservations', {
    resourceId: focusRoom.id,
    ownerId: sorin.id,
    start: atTime(2, '15:00'),
    end: atTime(2, '16:00'),
  });
  await release(assigned, irina, 'The auditors need the room');

  const [start, end] = [atTime(3, '13:00'), atTime(3, '14:00')];
  const taken = await reserve(focusRoom, start, end, { user: tudor });
  await sorin.api.post('/waitlist', { resourceId: focusRoom.id, start, end });
  await release(taken, tudor);

  const closure = { start: atTime(0, '12:00'), end: atTime(0, '18:00'), reason: 'new carpet' };
  await factories.createBlackout({ resource: studio, ...closure });
}

/** Irina's queue: a series with two edited dates, three competing requests and two past ones. */
async function addQueueCases({ factories, query, atTime, sorin, tudor, studio }) {
  const request = (user, day, startTime, endTime, description) =>
    factories.createReservation({
      user,
      resource: studio,
      start: atTime(day, startTime),
      end: atTime(day, endTime),
      description,
    });

  const { items } = await factories.createSeries({
    user: tudor,
    resource: studio,
    start: atTime(7, '10:00'),
    end: atTime(7, '11:00'),
    description: 'Weekly briefing',
    recurrence: { frequency: 'weekly', occurrenceCount: 4 },
  });
  const edit = ({ id }, start, end, description) =>
    tudor.api.put(`/reservations/${id}`, { start, end, description });
  await edit(items[1], atTime(14, '10:00'), atTime(16, '11:00'), 'Album recording');
  await edit(items[2], atTime(26, '10:00'), atTime(26, '11:00'), 'Weekly briefing');

  await request(tudor, 2, '13:00', '14:30', 'Voice-over');
  await request(sorin, 2, '14:00', '15:00', 'Interview');
  await request(sorin, 2, '12:30', '13:30');

  const pastRequests = [
    await request(tudor, 4, '09:00', '10:00'),
    await request(sorin, 4, '15:00', '16:00'),
  ];
  await query(
    `UPDATE reservations SET start_at = start_at - interval '7 days', end_at = end_at - interval '7 days'
     WHERE id = ANY($1)`,
    [pastRequests.map(({ id }) => id)],
  );
}

/** Adds two resources with release and check-in, their administrator and two members. */
async function addReviewCases({ factories, query }, now) {
  const atTime = (dayOffset, time) =>
    dayjs(`${dayjs(now).add(dayOffset, 'day').format('YYYY-MM-DD')}T${time}`).toISOString();
  const irina = await factories.createAdministrator({
    username: 'irina.voicu',
    displayName: 'Irina Voicu',
  });
  const sorin = await factories.createUser({ username: 'sorin.lazar', displayName: 'Sorin Lazăr' });
  const tudor = await factories.createUser({ displayName: 'Tudor Neagu' });
  await factories.createGroup({ name: 'Marketing', members: [sorin, tudor] });
  await factories.createGroup({ name: 'Studio-trained', members: [tudor] });

  const sharedValues = { location: 'Head office', administrators: [irina] };
  const studio = await factories.createResource({
    ...sharedValues,
    name: 'Podcast studio',
    icon: 'microphone-outline',
    maxBookingMinutes: 3 * 24 * 60,
    allowRelease: true,
  });
  const focusRoom = await factories.createResource({
    ...sharedValues,
    name: 'Focus room',
    approval: 'automatic',
    checkInMinutes: 15,
  });

  const cases = { factories, query, atTime, irina, sorin, tudor, studio, focusRoom };
  await addMemberCases(cases);
  await addQueueCases(cases);
}

module.exports = { addReviewCases };

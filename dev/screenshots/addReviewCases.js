const dayjs = require('dayjs');

/** Sorin's reservations: closed, in progress, awaiting check-in, released and recurring. */
async function addMemberCases({ factories, getTimestamp, irina, sorin, tudor, studio, focusRoom }) {
  const createReservation = (resource, start, end, values) =>
    factories.createReservation({ user: sorin, resource, start, end, ...values });
  const releaseReservation = ({ id }, user, reason) =>
    user.api.post(`/reservations/${id}/release`, { reason });

  await createReservation(studio, getTimestamp(0, '09:41'), getTimestamp(0, '10:30'), {
    status: 'approved',
  });
  await createReservation(studio, getTimestamp(0, '14:00'), getTimestamp(0, '16:00'), {
    status: 'approved',
    description: 'Podcast, episode 12',
  });
  await createReservation(focusRoom, getTimestamp(0, '09:50'), getTimestamp(0, '11:20'), {
    description: 'Writing',
  });
  await factories.createSeries({
    user: sorin,
    resource: focusRoom,
    start: getTimestamp(1, '11:00'),
    end: getTimestamp(1, '12:00'),
    description: 'One-to-one',
    descriptionShared: true,
    recurrence: { frequency: 'weekly', occurrenceCount: 5 },
  });

  const assigned = await irina.api.post('/reservations', {
    resourceId: focusRoom.id,
    ownerId: sorin.id,
    start: getTimestamp(2, '15:00'),
    end: getTimestamp(2, '16:00'),
  });
  await releaseReservation(assigned, irina, 'The auditors need the room');

  const [start, end] = [getTimestamp(3, '13:00'), getTimestamp(3, '14:00')];
  const approved = await createReservation(focusRoom, start, end, { user: tudor });
  await sorin.api.post('/waitlist', { resourceId: focusRoom.id, start, end });
  await releaseReservation(approved, tudor);

  const closure = {
    start: getTimestamp(0, '12:00'),
    end: getTimestamp(0, '18:00'),
    reason: 'new carpet',
  };
  await factories.createBlackout({ resource: studio, ...closure });
}

/** Irina's queue: a series with two edited dates, four competing requests and two past ones. */
async function addQueueCases({ factories, query, getTimestamp, sorin, tudor, studio }) {
  const oana = await factories.createUser({ displayName: 'Oana Petrescu' });
  const createRequest = (user, day, startTime, endTime, description) =>
    factories.createReservation({
      user,
      resource: studio,
      start: getTimestamp(day, startTime),
      end: getTimestamp(day, endTime),
      description,
    });

  const { items } = await factories.createSeries({
    user: tudor,
    resource: studio,
    start: getTimestamp(7, '10:00'),
    end: getTimestamp(7, '11:00'),
    description: 'Weekly briefing',
    recurrence: { frequency: 'weekly', occurrenceCount: 4 },
  });
  const editReservation = ({ id }, start, end, description) =>
    tudor.api.put(`/reservations/${id}`, { start, end, description });
  await editReservation(
    items[1],
    getTimestamp(14, '10:00'),
    getTimestamp(16, '11:00'),
    'Album recording',
  );
  await editReservation(
    items[2],
    getTimestamp(26, '10:00'),
    getTimestamp(26, '11:00'),
    'Weekly briefing',
  );

  await createRequest(tudor, 2, '13:00', '14:30', 'Voice-over');
  await createRequest(oana, 2, '13:00', '14:30', 'Jingle');
  await createRequest(sorin, 2, '14:00', '15:00', 'Interview');
  await createRequest(sorin, 2, '12:30', '13:30');

  const pastRequests = [
    await createRequest(tudor, 4, '09:00', '10:00'),
    await createRequest(sorin, 4, '15:00', '16:00'),
  ];
  await query(
    `UPDATE reservations SET start_at = start_at - interval '7 days', end_at = end_at - interval '7 days'
     WHERE id = ANY($1)`,
    [pastRequests.map(({ id }) => id)],
  );
}

/** Adds two resources with release and check-in, their administrator and their members. */
async function addReviewCases({ factories, query }, now) {
  const getTimestamp = (dayOffset, time) =>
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

  const cases = { factories, query, getTimestamp, irina, sorin, tudor, studio, focusRoom };
  await addMemberCases(cases);
  await addQueueCases(cases);
}

module.exports = { addReviewCases };

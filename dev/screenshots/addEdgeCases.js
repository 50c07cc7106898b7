const dayjs = require('dayjs');

const LONG_RESOURCE_NAME = 'Sala polivalentă de conferințe și evenimente „Mihail Kogălniceanu”';
const LONG_DESCRIPTION = 'Yearly planning with the regional teams and the visiting auditors. '
  .repeat(8)
  .slice(0, 499)
  .concat('…');
const UNREAD_MESSAGE_COUNT = 100;

/**
 * Adds layout edge cases to the seeded organisation: long names, a 500-character description,
 * a three-day reservation, a crowded day and an administrator with more than 99 unread items.
 */
async function addEdgeCases(factories, now) {
  const administrator = await factories.createAdministrator({
    username: 'alexandra.constantinescu',
    displayName: 'Alexandra-Ecaterina Constantinescu-Dumitrașcu',
    email: 'alexandra.constantinescu@example.org',
  });
  const user = await factories.createUser({ displayName: 'Bartholomew Featherstonehaugh-Popescu' });
  await factories.createUser({ username: 'new.member', mustChangePassword: true });
  const resource = await factories.createResource({
    name: LONG_RESOURCE_NAME,
    description: LONG_DESCRIPTION,
    maxBookingMinutes: 4 * 24 * 60,
    administrators: [administrator],
  });

  for (let index = 1; index <= UNREAD_MESSAGE_COUNT; index += 1) {
    const body = index === UNREAD_MESSAGE_COUNT ? LONG_DESCRIPTION : `Seat ${index} is confirmed.`;
    await factories.createMessage({ user, resource, body });
  }

  const firstStart = dayjs(now).add(2, 'day').startOf('day').hour(7);
  for (let index = 0; index < 12; index += 1) {
    const start = firstStart.add(index * 55, 'minute');
    await factories.createReservation({
      user,
      resource,
      start,
      end: start.add(50, 'minute'),
      description: `Interview ${index + 1}`,
      status: index === 5 ? 'pending' : 'approved',
    });
  }
  await factories.createReservation({
    user,
    resource,
    start: firstStart.add(1, 'day'),
    end: firstStart.add(4, 'day'),
    description: LONG_DESCRIPTION,
  });
}

module.exports = { addEdgeCases, LONG_RESOURCE_NAME };

/**
 * Creates the members Ana and Radu, and the Boardroom, which Mihai administers. Its maximum is
 * 120 minutes unless `resourceValues` differ.
 */
export async function createTeam(server, resourceValues) {
  const mihai = await server.createAdministrator({ displayName: 'Mihai Ionescu' });
  const ana = await server.createUser({ displayName: 'Ana Pop' });
  const radu = await server.createUser({ displayName: 'Radu Stan' });
  const resource = await server.createResource({
    name: 'Boardroom',
    maxBookingMinutes: 120,
    administrators: [mihai],
    ...resourceValues,
  });

  const addDefaults = ({ date = '2027-01-12', ...values } = {}) => ({
    user: ana,
    resource,
    start: `${date}T10:00`,
    end: `${date}T11:00`,
    ...values,
  });

  return {
    mihai,
    ana,
    radu,
    resource,
    /** Ana's request for the Boardroom from 10:00 to 11:00 on `date` (tomorrow by default). */
    createReservation: (values) => server.createReservation(addDefaults(values)),
    /** The same request, repeated by `recurrence`. */
    createSeries: (recurrence, values) =>
      server.createSeries({ ...addDefaults(values), recurrence }),
    /** Radu's message, which notifies Mihai and everyone with a reservation. */
    postMessage: (body) => server.createMessage({ user: radu, resource, body }),
  };
}

/** The reservations of `user` on the server, by start. */
export async function fetchOwnReservations(user) {
  return (await user.api.get('/reservations', { params: { mine: true } })).items;
}

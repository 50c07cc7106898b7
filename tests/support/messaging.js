import { screen } from '@testing-library/react-native';

import { press } from './actions';

/** Ana and Radu, who are members, and the Projector, which Mihai administers. */
export async function createTeam(server) {
  const mihai = await server.createAdministrator({ displayName: 'Mihai Ionescu' });
  const ana = await server.createUser({ displayName: 'Ana Pop' });
  const radu = await server.createUser({ displayName: 'Radu Stan' });
  const resource = await server.createResource({ name: 'Projector', administrators: [mihai] });

  return {
    mihai,
    ana,
    radu,
    resource,
    /** Ana's request for tomorrow from 10:00 to 11:00, unless `values` say otherwise. */
    reserve: (values) =>
      server.createReservation({
        user: ana,
        resource,
        start: '2027-01-12T10:00',
        end: '2027-01-12T11:00',
        ...values,
      }),
    /** A message from Radu, which notifies Mihai and everyone with a reservation. */
    postMessage: (body) => server.createMessage({ user: radu, resource, body }),
  };
}

/** Opens a resource's thread from the Resources tab. */
export async function openThread(resource) {
  await press(new RegExp(`^${resource.name}`));
  await press('Messages');
}

/** By label, because a query by role also matches the tab's visible text, whatever the count. */
export function findInboxTab(unreadCount) {
  return screen.findByLabelText(unreadCount ? `Inbox, ${unreadCount} unread` : 'Inbox');
}

/** Drops the socket and keeps new ones from opening, as a proxy without WebSocket support does. */
export async function blockSocket(app) {
  await app.waitForSocket();
  app.services.transport.openSocket = () => ({ close() {} });
  app.dropSockets();
  await app.waitForRequests();
}

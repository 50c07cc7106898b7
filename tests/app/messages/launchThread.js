import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { fillField, launchApp, openThread, press } from '../../support';

/** Opens the Boardroom's thread as Ana, unless `options` name another user. */
export async function launchThread(server, team, options) {
  const app = await launchApp({ server, user: team.ana, ...options });
  await openThread();
  await app.waitForRequests();
  return app;
}

export async function sendMessage(text) {
  await fillField('Message', text);
  await press('Send');
}

/** Stores Radu's "Note 1" to "Note `count`" without a socket event or a notification. */
export function insertMessages(server, team, count) {
  return server.query(
    `INSERT INTO messages (resource_id, sender_id, body, sent_at)
     SELECT $1, $2, 'Note ' || number, $3 FROM generate_series(1, $4) AS number`,
    [team.resource.id, team.radu.id, new Date().toISOString(), count],
  );
}

export function getMessageList() {
  return screen.UNSAFE_getAllByType(FlatList).find((list) => list.props.inverted);
}

/** The bodies of the loaded messages, newest first. */
export function listBodies() {
  return getMessageList().props.data.map(({ message }) => message.body);
}

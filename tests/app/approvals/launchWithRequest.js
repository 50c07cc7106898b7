import { screen } from '@testing-library/react-native';

import { createTeam, launchOnTab } from '../../support';

/** Opens Mihai's queue with Ana's request for 12 January, 10:00 to 11:00. */
export async function launchWithRequest(server) {
  const team = await createTeam(server);
  const request = await team.createReservation();
  const app = await launchOnTab('Approvals', { server, user: team.mihai });
  await screen.findByText('Boardroom · 10:00 – 11:00');

  const path = `/reservations/${request.id}`;
  return {
    ...team,
    app,
    path,
    fetchRequest: () => team.ana.api.get(path),
    cancelRequest: () => team.ana.api.post(`${path}/cancel`, {}),
    extendRequest: () =>
      team.ana.api.put(path, { start: request.start, end: '2027-01-12T12:00:00+02:00' }),
  };
}

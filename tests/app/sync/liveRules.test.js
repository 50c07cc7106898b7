import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { DayBar } from '../../../src/components/DayBar';
import { createTeam, launchApp, press, setUpServer } from '../../support';
import { listRoutesDuring } from './listRoutesDuring';

const REVIEW_ROUTES = ['GET /availability', 'GET /notifications'];

const server = setUpServer();
let team;
let app;

beforeEach(async () => {
  team = await createTeam(server, { bufferMinutes: 15, weeklyQuotaMinutes: 150 });
});

async function launchWithRequestToday() {
  const request = await team.createReservation({ date: '2027-01-11' });
  app = await launchApp({ server, user: team.ana });
  return request;
}

const reviewRequest = ({ id }, action) => team.mihai.api.post(`/reservations/${id}/${action}`, {});

function listBuffers() {
  const { availability } = screen.UNSAFE_getAllByType(DayBar).at(0).props;
  return availability.closed.filter(({ kind }) => kind === 'buffer');
}

test('an approval draws its buffers on Resources with two requests', async () => {
  const request = await launchWithRequestToday();

  const routes = await listRoutesDuring(app, async () => {
    await reviewRequest(request, 'approve');
    await waitFor(() => expect(listBuffers()).toHaveLength(2));
  });

  expect(routes).toEqual(REVIEW_ROUTES);
});

test('an approval that came with the day bars schedules its reminder', async () => {
  const request = await launchWithRequestToday();

  await reviewRequest(request, 'approve');

  await waitFor(() => expect(app.notifications.scheduled).toHaveLength(1));
});

test('with two pages of days loaded, a rejection returns the quota with two requests', async () => {
  const request = await launchWithRequestToday();
  await press('Boardroom');
  await screen.findAllByText('1 h 30 min left for the week');
  const getDayList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  fireEvent(getDayList(), 'endReached');
  await waitFor(() => expect(getDayList().props.data.length).toBeGreaterThan(50));

  const routes = await listRoutesDuring(app, async () => {
    await reviewRequest(request, 'reject');
    await screen.findAllByText('2 h 30 min left for the week');
  });

  expect(routes).toEqual(REVIEW_ROUTES);
});

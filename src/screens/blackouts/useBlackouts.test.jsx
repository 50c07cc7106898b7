import { act, renderHook } from '@testing-library/react-native';

import { createSyncContext } from '../../../tests/support/createSyncContext';
import { ApiError } from '../../api/convertApiError';
import { AccountContext } from '../../hooks/account/useAccount';
import { RuntimeContext } from '../../hooks/useRuntime';
import { useAddBlackout } from './useBlackouts';

const BODY = {
  start: '2027-01-12T08:00:00.000Z',
  end: '2027-01-12T09:00:00.000Z',
  reason: 'Painting',
};
const BLACKOUT = {
  id: 3,
  start: '2027-01-12T08:00:00Z',
  end: '2027-01-12T09:00:00Z',
  reason: 'Painting',
};
const RESERVATION = { id: 5 };

/** Saves twice. The first attempt times out, and leaves `storedBlackouts` on the server. */
async function repeatAfterTimeout(storedBlackouts) {
  const { runtime, account } = createSyncContext();
  const http = {
    get: async (path) => ({ items: path === '/reservations' ? [RESERVATION] : storedBlackouts }),
    post: jest
      .fn()
      .mockRejectedValueOnce(new ApiError('timeout'))
      .mockResolvedValue({ ...BLACKOUT, affectedReservations: [] }),
  };
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <AccountContext value={{ ...account, http }}>{children}</AccountContext>
    </RuntimeContext>
  );
  const { result } = renderHook(() => useAddBlackout(7), { wrapper });

  await act(() => result.current.run(BODY));
  const { data } = await act(() => result.current.run(BODY));
  return { data, postCount: http.post.mock.calls.length };
}

test('a blackout whose response was lost is not created again', async () => {
  expect(await repeatAfterTimeout([BLACKOUT])).toEqual({
    data: { blackout: BLACKOUT, affectedReservations: [RESERVATION] },
    postCount: 1,
  });
});

test('a blackout that never reached the server is sent again', async () => {
  const otherBlackout = { ...BLACKOUT, reason: 'Holiday' };

  expect((await repeatAfterTimeout([otherBlackout])).postCount).toBe(2);
});

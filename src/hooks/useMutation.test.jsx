import { act, renderHook } from '@testing-library/react-native';

import { createSyncContext } from '../../tests/support/createSyncContext';
import { ApiError } from '../api/convertApiError';
import { useMutation } from './useMutation';
import { RuntimeContext } from './useRuntime';

/** Runs a write that fails with `firstError`, then a second one, and returns the second's outcome. */
async function repeatWrite({ firstError = new ApiError('timeout'), findResult }) {
  const { runtime } = createSyncContext();
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  const perform = jest.fn(async (text) => `sent ${text}`).mockRejectedValueOnce(firstError);
  const { result } = renderHook(() => useMutation(perform, { findResult }), { wrapper });

  await act(() => result.current.run('first'));
  return act(() => result.current.run('second'));
}

const findAppliedWrite = async (text) => `found ${text}`;

test('a write whose response was lost is found instead of being repeated', async () => {
  const outcome = await repeatWrite({ findResult: findAppliedWrite });
  expect(outcome).toEqual({ data: 'found first', isRecovered: true });
});

test('a write that never arrived is followed by the new one', async () => {
  const outcome = await repeatWrite({ findResult: async () => undefined });
  expect(outcome).toEqual({ data: 'sent second' });
});

test('nothing is sent while the earlier outcome stays unknown', async () => {
  const error = new ApiError('unreachable');
  const outcome = await repeatWrite({ findResult: () => Promise.reject(error) });
  expect(outcome).toEqual({ error });
});

test('a refused write is not looked for', async () => {
  const firstError = new ApiError('forbidden', { status: 403 });
  const outcome = await repeatWrite({ firstError, findResult: findAppliedWrite });
  expect(outcome).toEqual({ data: 'sent second' });
});

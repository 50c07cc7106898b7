import { renderHook, waitFor } from '@testing-library/react-native';

import { createMemoryPhotoCache } from '../../../dev/fakes/createMemoryPhotoCache';
import { createTestCache } from '../../../tests/support/createTestCache';
import { AccountContext } from '../../hooks/account/useAccount';
import { RuntimeContext } from '../../hooks/useRuntime';
import { createConnectionStore } from '../../stores/createConnectionStore';
import { useResourcePhoto } from './useResourcePhoto';

const JPEG_BYTES = [0xff, 0xd8, 0xff];

/** Loads one photo. `onRequest(abortController)` runs before the response. */
async function loadPhoto({ photoId = 'a1', onRequest }) {
  const abortController = new AbortController();
  const photoCache = createMemoryPhotoCache((name) => `file:///${name}`);
  const runtime = { services: { photoCache } };
  async function getPhoto() {
    onRequest?.(abortController);
    return Uint8Array.from(JPEG_BYTES);
  }
  const account = {
    cache: createTestCache({ http: { get: getPhoto } }),
    connectionStore: createConnectionStore(),
    signal: abortController.signal,
  };
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <AccountContext value={account}>{children}</AccountContext>
    </RuntimeContext>
  );

  const { result } = renderHook(() => useResourcePhoto({ id: 7, photoId }), { wrapper });
  await waitFor(() =>
    expect(Object.values(account.cache.store.getState())).toMatchObject([{ isFetching: false }]),
  );
  return { uri: result.current, savedNames: [...photoCache.uriByName.keys()] };
}

test('a downloaded photo is shown from the photo cache', async () => {
  expect((await loadPhoto({})).uri).toBe('file:///7-a1-card.jpg');
});

test('a photo that arrives after the session ended is not saved', async () => {
  const onRequest = (abortController) => abortController.abort();
  expect((await loadPhoto({ onRequest })).savedNames).toEqual([]);
});

test('a photoId with path separators stays a plain file name', async () => {
  expect((await loadPhoto({ photoId: '../../a1' })).savedNames).toEqual(['7-a1-card.jpg']);
});

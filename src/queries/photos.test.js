import { createPhotoQuery } from './photos';

const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff]);

/** Loads the card photo of resource 7. `onRequest(abortController)` runs before the response. */
async function loadPhoto({ photoId = 'a1', onRequest } = {}) {
  const abortController = new AbortController();
  const photoCache = {
    getUri: async () => null,
    save: jest.fn(async (fileName) => `file:///${fileName}`),
  };
  const http = {
    async get() {
      onRequest?.(abortController);
      return JPEG_BYTES;
    },
  };
  const { signal } = abortController;
  const query = createPhotoQuery({
    resource: { id: 7, photoId },
    size: 'card',
    photoCache,
    signal,
  });

  const { uri } = await query.load(http);
  return { uri, savedNames: photoCache.save.mock.calls.map(([fileName]) => fileName) };
}

test('a downloaded photo is shown from the photo cache', async () => {
  expect((await loadPhoto()).uri).toBe('file:///7-a1-card.jpg');
});

test('a photo that arrives after the session ended is not saved', async () => {
  const onRequest = (abortController) => abortController.abort();
  expect((await loadPhoto({ onRequest })).savedNames).toEqual([]);
});

test('a photoId with path separators stays a plain file name', async () => {
  expect((await loadPhoto({ photoId: '../../a1' })).savedNames).toEqual(['7-a1-card.jpg']);
});

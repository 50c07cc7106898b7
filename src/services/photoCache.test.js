import { photoCache } from './photoCache';

const BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

afterEach(() => photoCache.clear());

test('a photo that was never saved has no URI', async () => {
  expect(await photoCache.getUri('card.jpg')).toBeNull();
});

test('a saved photo is found under its name', async () => {
  const uri = await photoCache.save('card.jpg', BYTES);

  expect(await photoCache.getUri('card.jpg')).toEqual(uri);
  expect(uri).toMatch(/^file:.*card\.jpg$/);
});

test('clearing removes every photo', async () => {
  await photoCache.save('card.jpg', BYTES);

  await photoCache.clear();

  expect(await photoCache.getUri('card.jpg')).toBeNull();
});

import { createTransport } from '../services/createTransport';
import { createHttpClient } from './createHttpClient';
import { fetchPhoto } from './photos';

const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0x01, 0x02, 0xff, 0xd9]);
const encodeText = (text) => new TextEncoder().encode(text);

function fetchPhotoFrom({ status = 200, contentType = 'image/jpeg', bytes }) {
  const fetch = async () => ({
    status,
    headers: { 'content-type': contentType },
    arrayBuffer: async () => Uint8Array.from(bytes).buffer,
  });
  const transport = createTransport({ fetch });
  return fetchPhoto(createHttpClient({ transport, baseUrl: 'https://example.test' }), 7, 'card');
}

test('a whole JPEG is returned', async () => {
  expect(await fetchPhotoFrom({ bytes: JPEG_BYTES })).toEqual(JPEG_BYTES);
});

test.each([
  ['half a JPEG', { bytes: JPEG_BYTES.slice(0, 4) }, 'interrupted'],
  ['a page', { contentType: 'text/html', bytes: encodeText('<html>') }, 'unexpected_response'],
  [
    "the server's 404",
    { status: 404, bytes: encodeText('{"code":"not_found","fieldErrors":{}}') },
    'not_found',
  ],
])('%s is rejected', async (_, response, code) => {
  await expect(fetchPhotoFrom(response)).rejects.toMatchObject({ code });
});

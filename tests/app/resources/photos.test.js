import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createTeam, launchApp, press, setUpServer } from '../../support';

const server = setUpServer();
const IMAGE_BYTES = readFileSync('assets/icon.png');
const PHOTO_LABEL = 'Photo of Boardroom';
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

/** Opens the Boardroom as its administrator and chooses `file` in the system picker. */
async function choosePhoto(file) {
  const app = await launchApp({ server, user: team.mihai });
  app.services.photoPicker.pickPhoto.mockResolvedValue(file);
  await press('Boardroom');
  await press('Photo');
  await press('Choose a photo');
  return app;
}

async function uploadPhoto() {
  const app = await choosePhoto(new File([IMAGE_BYTES], 'photo.png'));
  await screen.findByText('Photo saved');
  await screen.findByLabelText(PHOTO_LABEL);
  return app;
}

test('an uploaded photo is downloaded for the card and the detail screen', async () => {
  const app = await uploadPhoto();

  await app.waitForRequests();

  expect([...app.services.photoCache.uriByName.keys()].sort()).toEqual([
    expect.stringMatching(/-card\.jpg$/),
    expect.stringMatching(/-detail\.jpg$/),
  ]);
});

test('a photo shows offline after a restart', async () => {
  const app = await uploadPhoto();
  await app.setConnected(false);
  await app.relaunch();

  await press('Boardroom');

  expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
});

test('a removed photo is gone from the screen and the server', async () => {
  await uploadPhoto();

  await press('Photo');
  await press('Remove photo');
  await press('Yes, remove it');

  await screen.findByText('Photo removed');
  expect(screen.queryByLabelText(PHOTO_LABEL)).not.toBeOnTheScreen();
  expect((await team.mihai.api.get(`/resources/${team.resource.id}`)).photoId).toBeNull();
});

test('a photo stays when its removal is not confirmed', async () => {
  const app = await uploadPhoto();

  await press('Photo');
  await press('Remove photo');
  await press('Keep the photo');
  await app.waitForRequests();

  expect(app.requests.filter(({ method }) => method === 'DELETE')).toEqual([]);
});

test('a file that is not an image is refused with the cause', async () => {
  await choosePhoto(new File(['text'], 'photo.jpg'));
  expect(await screen.findByText('That file is not a photo the server can read')).toBeOnTheScreen();
});

test('cancelling the picker uploads nothing', async () => {
  const app = await choosePhoto(null);

  await screen.findByRole('button', { name: 'Choose a photo', disabled: false });
  await app.waitForRequests();

  expect(app.services.photoPicker.pickPhoto).toHaveBeenCalled();
  expect(app.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
});

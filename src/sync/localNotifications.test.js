import { createSyncContext } from '../../tests/support/createSyncContext';
import { MAX_SEPARATE_COUNT, raiseNotifications, readCursor } from './localNotifications';

function buildItem(id, changes) {
  const params = { resourceName: 'Van', actorDisplayName: 'Ana Pop', preview: `Text ${id}` };
  return { id, type: 'message_new', resourceId: 7, params, readAt: null, ...changes };
}

const raiseItems = (context, items) =>
  raiseNotifications({ ...context, items, isSilent: () => false });

test('a notification carries its text and its subject', async () => {
  const context = createSyncContext();
  await raiseItems(context, [buildItem(41)]);
  expect(context.notifications.presented).toEqual([
    {
      id: 'notification-41',
      title: 'Van: new message',
      body: 'Ana Pop: Text 41',
      data: { notificationId: 41, threadId: 7 },
    },
  ]);
});

test('two concurrent deliveries of one item raise it once', async () => {
  const context = createSyncContext();
  await Promise.all([raiseItems(context, [buildItem(41)]), raiseItems(context, [buildItem(41)])]);
  expect(context.notifications.presented).toHaveLength(1);
});

test('a late delivery does not move the cursor back', async () => {
  const context = createSyncContext();
  await raiseItems(context, [buildItem(41), buildItem(42)]);
  await raiseItems(context, [buildItem(41)]);
  expect(await readCursor(context.account)).toBe(42);
});

test('an item that was read on another device is not raised', async () => {
  const context = createSyncContext();
  await raiseItems(context, [buildItem(41, { readAt: '2027-01-11T07:00:00Z' })]);
  expect(context.notifications.presented).toEqual([]);
});

test('a large backlog is raised as one summary', async () => {
  const context = createSyncContext();
  const items = Array.from({ length: MAX_SEPARATE_COUNT + 1 }, (_, index) => buildItem(index + 1));
  await raiseItems(context, items);
  expect(context.notifications.presented).toMatchObject([{ title: '6 new notifications' }]);
});

test('without permission the cursor moves and nothing is raised', async () => {
  const context = createSyncContext({ permission: 'denied' });
  await raiseItems(context, [buildItem(41)]);
  expect(context.notifications.presented).toEqual([]);
  expect(await readCursor(context.account)).toBe(41);
});

test('nothing is raised once the session has ended', async () => {
  const context = createSyncContext();
  const raising = raiseItems(context, [buildItem(41)]);
  context.account.close();
  await raising;
  expect(context.notifications.presented).toEqual([]);
});

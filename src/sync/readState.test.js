import { waitFor } from '@testing-library/react-native';

import { createSyncContext } from '../../tests/support/createSyncContext';
import { applyServerRead } from './readState';

test("a server's read dismisses its local notification although no inbox is cached", async () => {
  const { runtime, account, notifications } = createSyncContext();
  await notifications.present({ id: 'notification-1', data: { notificationId: 1 } });
  await notifications.present({ id: 'notification-2', data: { notificationId: 2 } });

  applyServerRead({ runtime, account }, 1);

  await waitFor(() => expect(notifications.presented).toMatchObject([{ id: 'notification-2' }]));
});

import { render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { Text } from 'react-native';

import { createSyncContext } from '../../tests/support/createSyncContext';
import { AccountContext } from './account/useAccount';
import { useActiveQuery } from './useCachedQuery';

const ResourceName = memo(function ResourceName({ resourceId }) {
  const { data } = useActiveQuery({
    key: ['resource', resourceId],
    load: async () => ({ name: `Room ${resourceId}` }),
  });
  return <Text>{data?.name}</Text>;
});

test('a query inside memo follows its props', async () => {
  const { account } = createSyncContext();
  const wrapper = ({ children }) => <AccountContext value={account}>{children}</AccountContext>;
  render(<ResourceName resourceId={1} />, { wrapper });
  await screen.findByText('Room 1');

  screen.rerender(<ResourceName resourceId={2} />);

  expect(await screen.findByText('Room 2')).toBeOnTheScreen();
});

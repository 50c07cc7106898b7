import { render } from '@testing-library/react-native';
import { useEffect, useState } from 'react';

import { setUpClock } from './clock';
import { createNetwork } from './createNetwork';

const RENDER_COUNT = 40;

setUpClock();

/** Calls `onFinish` after a chain of renders that begins outside act(). */
function RenderChain({ start, onFinish }) {
  const [renderCount, setRenderCount] = useState(0);
  useEffect(() => {
    if (renderCount === RENDER_COUNT) onFinish();
    else start.then(() => setRenderCount(renderCount + 1));
  }, [renderCount, start, onFinish]);
  return null;
}

test('waitForRequests outlasts any number of renders before a request', async () => {
  const network = createNetwork({});
  const sendRequest = () => network.transport.openSocket('wss://unreachable.test');
  render(<RenderChain start={Promise.resolve()} onFinish={sendRequest} />, {
    wrapper: network.wrapper,
  });

  await network.waitForRequests();

  expect(network.requests).toHaveLength(1);
});

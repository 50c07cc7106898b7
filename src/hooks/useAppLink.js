import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { parseAppLink } from '../utils/parseAppLink';
import { useRuntime } from './useRuntime';

/**
 * The link that waits to be followed, and its setter. Beside the result of `parseAppLink` it has a
 * `stage`: "received", "accepted" once the user has agreed to its server, and "filled" once the
 * sign-in form holds its values.
 */
export function useAppLink() {
  const { linkStore } = useRuntime();
  const setLink = useCallback((link) => linkStore.setState({ link }), [linkStore]);
  return [useStore(linkStore).link, setLink];
}

/** Receives the links that open the app. */
export function useAppLinkReceiver() {
  const { services, linkStore } = useRuntime();
  useEffect(
    () =>
      services.links.subscribe((url) => {
        const link = parseAppLink(url);
        if (link) linkStore.setState({ link: { ...link, stage: 'received' } });
      }),
    [services, linkStore],
  );
}

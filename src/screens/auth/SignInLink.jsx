import { useEffect } from 'react';

import { useAppLink } from '../../hooks/useAppLink';
import { usePreference } from '../../hooks/useRuntime';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { LinkSheet } from './LinkSheet';

/** Calls `onFill(link)` for a received link, after asking when it names another server. */
export function SignInLink({ onFill }) {
  const [link, setLink] = useAppLink();
  const [lastServerUrl] = usePreference('lastServerUrl');
  const isOtherServer = Boolean(link?.baseUrl && lastServerUrl) && link.baseUrl !== lastServerUrl;
  const needsConsent = link?.stage === 'received' && isOtherServer;
  const fillForm = useLatestCallback(onFill);

  useEffect(() => {
    if (!link || link.stage === 'filled' || needsConsent) return;
    fillForm(link);
    // Its resource opens after the sign-in.
    setLink({ ...link, stage: 'filled' });
  }, [link, needsConsent, fillForm, setLink]);

  if (!needsConsent) return null;
  return (
    <LinkSheet
      link={link}
      currentUrl={lastServerUrl}
      onAccept={() => setLink({ ...link, stage: 'accepted' })}
      onClose={() => setLink(null)}
    />
  );
}

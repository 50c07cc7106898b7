import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../hooks/account/useAccount';
import { useProfile } from '../hooks/account/useProfile';
import { useSession } from '../hooks/account/useSession';
import { useAppLink } from '../hooks/useAppLink';
import { LinkSheet } from '../screens/auth/LinkSheet';

/** Follows a link while signed in. One for another server or user asks before it signs out. */
export function AppLinkHost() {
  const navigation = useNavigation();
  const { baseUrl } = useAccount().session;
  const { username } = useProfile().user;
  const { signOut } = useSession();
  const [link, setLink] = useAppLink();

  const isForThisServer = (link?.baseUrl ?? baseUrl) === baseUrl;
  const isForThisUser = (link?.username ?? username).toLowerCase() === username.toLowerCase();
  const needsConsent = link?.stage === 'received' && !(isForThisServer && isForThisUser);

  useEffect(() => {
    if (!link || needsConsent) return;
    if (link.resourceId && isForThisServer) {
      navigation.navigate('ResourceDetail', { resourceId: link.resourceId });
    }
    setLink(null);
  }, [link, needsConsent, isForThisServer, navigation, setLink]);

  function switchAccount() {
    signOut();
    setLink({ ...link, stage: 'accepted' });
  }

  if (!needsConsent) return null;
  return (
    <LinkSheet
      link={link}
      currentUrl={baseUrl}
      currentUsername={username}
      onAccept={switchAccount}
      onClose={() => setLink(null)}
    />
  );
}

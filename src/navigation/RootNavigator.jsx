import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { AccountContext } from '../hooks/account/useAccount';
import { ProfileContext, useProfileQuery } from '../hooks/account/useProfile';
import { useSession } from '../hooks/account/useSession';
import { useAppLinkReceiver } from '../hooks/useAppLink';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useSchemeName } from '../theme';
import { palettes } from '../theme/palette';
import { StackNavigator } from './StackNavigator';
import { SyncHost } from './SyncHost';
import { useConnectionRecovery } from './useConnectionRecovery';
import { useSessionRenewal } from './useSessionRenewal';
import { useSessionRevocation } from './useSessionRevocation';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.screen } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.screen } },
};

function AccountNavigator() {
  const schemeName = useSchemeName();
  const profileQuery = useProfileQuery();
  useConnectionRecovery();
  useSessionRenewal(profileQuery);

  if (!profileQuery.data) return <ProfileLoadingScreen query={profileQuery} />;
  return (
    <ProfileContext value={profileQuery.data}>
      <NavigationContainer theme={NAVIGATION_THEMES[schemeName]}>
        <StackNavigator />
        {!profileQuery.data.user.mustChangePassword && <SyncHost />}
      </NavigationContainer>
    </ProfileContext>
  );
}

/** Every screen of an account unmounts with its session, so none can show another user's data. */
export function RootNavigator() {
  const { account } = useSession();
  useAppLinkReceiver();
  useSessionRevocation(account);

  if (!account) return <SignInScreen />;
  return (
    <AccountContext value={account}>
      <AccountNavigator />
    </AccountContext>
  );
}

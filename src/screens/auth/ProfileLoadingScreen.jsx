import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { NavigationBar } from '../../components/NavigationBar';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { GroupedListSkeleton } from '../../components/Skeleton';
import { useSession } from '../../hooks/account/useSession';

/** Shown when there is a session but its profile is neither cached nor loaded. */
export function ProfileLoadingScreen({ query }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  return (
    <Screen>
      <NavigationBar title={t('common.appName')} />
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={<GroupedListSkeleton />} />
        {(query.error || query.isOffline) && (
          <Button variant="danger" icon="logout" label={t('auth.signOut')} onPress={signOut} />
        )}
      </ScrollContent>
    </Screen>
  );
}

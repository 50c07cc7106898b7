import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatServerUrl } from '../../utils/parseServerUrl';

function Destination({ label, baseUrl, username }) {
  return (
    <View accessible style={useStyles().destination}>
      <Text variant="overline" color="secondaryText">
        {label}
      </Text>
      <Text variant="strong">{formatServerUrl(baseUrl)}</Text>
      {username ? <Text color="secondaryText">{username}</Text> : null}
    </View>
  );
}

/** Asks before a link changes the server or the user. `currentUsername` is set while signed in. */
export function LinkSheet({ link, currentUrl, currentUsername, onAccept, onClose }) {
  const { t } = useTranslation();
  const linkUrl = link.baseUrl ?? currentUrl;
  const isOtherServer = linkUrl !== currentUrl;

  return (
    <Sheet
      title={t(isOtherServer ? 'auth.link.serverTitle' : 'auth.link.userTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={currentUsername ? 'danger' : 'primary'}
            label={t(currentUsername ? 'auth.link.signOut' : 'auth.link.accept')}
            onPress={onAccept}
          />
          <Button
            variant="secondary"
            label={t(currentUsername ? 'auth.link.stay' : 'auth.link.decline')}
            onPress={onClose}
          />
        </>
      }
    >
      <Destination label={t('auth.link.target')} baseUrl={linkUrl} username={link.username} />
      <Destination label={t('auth.link.current')} baseUrl={currentUrl} username={currentUsername} />
      {isOtherServer && <Notice tone="warning" message={t('auth.link.warning')} />}
    </Sheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  destination: { padding: spacing.md, borderRadius: radii.md, backgroundColor: palette.brandTint },
}));

import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { createThemedStyles, radii, spacing } from '../../theme';

/** An active feed. `feedUrl` is known only right after its creation. */
export function CalendarLinkCard({ feedUrl }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useServices();
  const { showSuccess } = useToast();

  async function copyLink() {
    await sharing.copyText(feedUrl);
    showSuccess(t('settings.calendarCopied'));
  }

  if (!feedUrl) {
    return (
      <Card>
        <IconTile icon="calendar-check-outline" tone="success" />
        <Text variant="heading">{t('settings.calendarActive')}</Text>
        <Text color="secondaryText">{t('settings.calendarActiveHelp')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="heading">{t('settings.calendarLink')}</Text>
      <Text color="secondaryText">{t('settings.calendarLinkHelp')}</Text>
      <Text selectable variant="caption" color="link" style={styles.url}>
        {feedUrl}
      </Text>
      <Button icon="content-copy" label={t('settings.calendarCopy')} onPress={copyLink} />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('settings.calendarShare')}
        onPress={() => sharing.shareText(feedUrl)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  url: { padding: spacing.md, borderRadius: radii.md, backgroundColor: palette.brandTint },
}));

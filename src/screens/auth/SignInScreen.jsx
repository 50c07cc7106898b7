import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/account/useSession';
import { usePreference } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { BrandMark } from './BrandMark';
import { SignInForm } from './SignInForm';

const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'EN' },
  { value: 'ro', label: 'RO' },
];

export function SignInScreen() {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference('language');
  const { hasExpired } = useSession();

  return (
    <Screen>
      <ScrollContent>
        <View style={styles.header}>
          <BrandMark />
          <Text variant="title" color="link" maxFontSizeMultiplier={1.3} style={styles.appName}>
            {t('common.appName')}
          </Text>
          <SegmentedControl
            isCompact
            label={t('common.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </View>
        <Card variant="hero">
          <Text variant="overline" color="accentOnBrand">
            {t('auth.overline')}
          </Text>
          <Text role="heading" variant="display" color="onBrand" maxFontSizeMultiplier={1.3}>
            {t('auth.headline')}
          </Text>
          <Text color="secondaryOnBrand">{t('auth.tagline')}</Text>
        </Card>
        {hasExpired && <Notice isAnnounced tone="warning" message={t('errors.invalid_token')} />}
        <SignInForm />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.md },
  appName: { flex: 1 },
});

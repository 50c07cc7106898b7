import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { RestrictionNotice } from '../../../components/resources/RestrictionNotice';
import { isAdministratorOf, useProfile } from '../../../hooks/account/useProfile';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { isRestricted } from '../../../utils/resources/resourceAccess';
import { useResourcePhoto } from '../useResourcePhoto';
import { CheckInCard } from './CheckInCard';
import { PhotoSheet } from './PhotoSheet';
import { ResourceHero } from './ResourceHero';

/** The hero card, and what applies to this user: Check in, a restriction, an administrator's controls. */
export function ResourceOverview({ resource, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, config } = useProfile();
  const { locale } = useServices();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const cardPhotoUri = useResourcePhoto(resource, 'card', { isEnabled: false });
  const photoUri = useResourcePhoto(resource, 'detail') ?? cardPhotoUri;
  const foreignTimeZone = config.timeZone === locale.getTimeZone() ? null : config.timeZone;
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.button };

  return (
    <View style={styles.overview}>
      <CheckInCard resourceId={resource.id} now={now} />
      <ResourceHero resource={resource} photoUri={photoUri} foreignTimeZone={foreignTimeZone} />
      {isRestricted(resource) && <RestrictionNotice resource={resource} />}
      {isAdministratorOf(user, resource.id) && (
        <View style={styles.buttons}>
          <Button
            {...buttonProps}
            icon="calendar-remove-outline"
            label={t('blackouts.title')}
            onPress={() => navigation.navigate('Blackouts', { resourceId: resource.id })}
          />
          <Button
            {...buttonProps}
            icon="image-outline"
            label={t('resources.photo.title')}
            onPress={() => setIsPhotoSheetOpen(true)}
          />
        </View>
      )}
      {isPhotoSheetOpen && (
        <PhotoSheet
          resource={resource}
          photoUri={photoUri}
          onClose={() => setIsPhotoSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

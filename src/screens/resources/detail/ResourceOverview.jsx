import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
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

  return (
    <View style={styles.overview}>
      <CheckInCard resourceId={resource.id} now={now} />
      <ResourceHero resource={resource} photoUri={photoUri} foreignTimeZone={foreignTimeZone} />
      {isRestricted(resource) && <RestrictionNotice resource={resource} />}
      {isAdministratorOf(user, resource.id) && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            icon="calendar-remove-outline"
            label={t('blackouts.title')}
            onPress={() => navigation.navigate('Blackouts', { resourceId: resource.id })}
          />
          <Button
            isCompact
            variant="secondary"
            icon="image-outline"
            label={t('resources.photo.title')}
            onPress={() => setIsPhotoSheetOpen(true)}
          />
        </ButtonRow>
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
});

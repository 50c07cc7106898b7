import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { spacing } from '../../../theme';
import { ResourceHeading } from '../ResourceHeading';

/** A search result. `onPress` receives the resource. */
export const FreeResourceCard = memo(function FreeResourceCard({ resource, isDisabled, onPress }) {
  const { t } = useTranslation();
  const count = resource.pendingOverlapCount;
  const competitionText = count > 0 ? t('search.competingRequests', { count }) : undefined;

  return (
    <Card
      aria-label={t('search.reserveResource', { name: resource.name })}
      aria-valuetext={competitionText}
      disabled={isDisabled}
      onPress={() => onPress(resource)}
      style={styles.card}
    >
      <View style={styles.content}>
        <ResourceHeading
          resource={resource}
          tag={
            competitionText && <Tag tone="warning" icon="clock-outline" label={competitionText} />
          }
        />
      </View>
      {!isDisabled && <Icon name="chevron-right" size={20} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.md,
    paddingRight: spacing.md,
  },
  content: { flex: 1, gap: spacing.sm },
});

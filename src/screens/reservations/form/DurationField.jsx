import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/Chip';
import { QuotaTag } from '../../../components/resources/QuotaTag';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { clampDuration, listDurationOptions } from '../../../utils/reservations/durationLimits';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../utils/time/timeUnits';

/**
 * The current duration beside the maximum, and chips that set it. `minutes` may be null, and
 * `remainingQuota` is Infinity without a weekly quota.
 */
export function DurationField({ minutes, limits, remainingQuota, onChange }) {
  const { t, formatDuration } = useFormatters();
  const isNarrow = useIsNarrow();
  const { maxMinutes } = limits;
  const isMaximumInHours = maxMinutes >= MINUTES_PER_HOUR && maxMinutes < MINUTES_PER_DAY;
  const options = listDurationOptions(
    remainingQuota < maxMinutes ? { ...limits, maxMinutes: remainingQuota } : limits,
  );

  return (
    <View style={styles.field}>
      <View style={styles.summary}>
        <Text variant="input">
          {t('form.duration')}{' '}
          <Text
            variant="heading"
            color={clampDuration(minutes, limits) === minutes ? 'text' : 'danger'}
          >
            {minutes > 0 ? formatDuration(minutes) : '–'}
          </Text>
        </Text>
        {maxMinutes && (
          <Text variant="caption" color="secondaryText">
            {t(isMaximumInHours ? 'form.maximumWithMinutes' : 'form.maximum', {
              duration: formatDuration(maxMinutes),
              minutes: maxMinutes,
            })}
          </Text>
        )}
      </View>
      <ChipGroup role="radiogroup" aria-label={t('form.duration')}>
        {options.map((option) => (
          <Chip
            key={option}
            isHalfWidth={isNarrow}
            label={formatDuration(option)}
            isSelected={option === minutes}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
      <QuotaTag remainingMinutes={remainingQuota} requiredMinutes={minutes} style={styles.quota} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  quota: { alignSelf: 'flex-start' },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

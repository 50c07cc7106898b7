import { View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme';
import { toInterval } from '../../utils/time/timeRanges';
import { isSameDate } from '../../utils/time/wallClock';
import { useSuggestions } from './useSuggestions';

/**
 * The free slots nearest to a refused `selection`. `onSelect` receives `{start, end}`, and so does
 * `formatLabel`, which replaces the default text of a chip.
 */
export function SlotSuggestions({
  resourceId,
  selection,
  reservationId,
  ownerId,
  formatLabel,
  onSelect,
}) {
  const { t, formatTimeRange, formatInterval } = useFormatters();
  const query = useSuggestions({
    resourceId,
    ...toInterval(selection),
    excludeReservationId: reservationId,
    ownerId,
  });
  const slots = query.data?.items;

  function formatSlot({ start, end }) {
    const isOnSelectedDate = isSameDate(start, selection.start) && isSameDate(start, end);
    return isOnSelectedDate ? formatTimeRange(start, end) : formatInterval(start, end);
  }

  // The refusal above is complete without suggestions, so a failure to load them is not shown.
  if (!slots && query.error) return null;
  if (!slots) return <SkeletonBlock width="70%" height={38} borderRadius={radii.pill} />;
  return (
    <View>
      <Text variant="caption" color="secondaryText">
        {t(slots.length > 0 ? 'form.freeSlots' : 'form.noFreeSlots')}
      </Text>
      <ChipGroup>
        {slots.map((slot) => (
          <Chip
            key={slot.start}
            role="button"
            isHalfWidth
            lineCount={2}
            label={(formatLabel ?? formatSlot)(slot)}
            onPress={() => onSelect(slot)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

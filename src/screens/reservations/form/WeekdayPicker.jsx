import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, radii, sizes } from '../../../theme';
import { ISO_WEEKDAYS } from '../../../utils/time/timeUnits';
import { toggleWeekday } from './recurrence';

const CIRCLE_SIZE = 38;
const MAX_LABEL_SCALE = 1.3;

/** One row of toggles for the ISO `weekdays` of a weekly series. */
export function WeekdayPicker({ weekdays, onChange }) {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  return (
    <View style={styles.row}>
      {ISO_WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'dddd')}
            aria-checked={isSelected}
            onPress={() => onChange(toggleWeekday(weekdays, weekday))}
            style={styles.touchTarget}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onBrand' : 'text'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {formatWeekday(weekday, 'dd')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // On a narrow phone the row extends into the margins, which keeps its touch targets full size.
  row: {
    width: '100%',
    minWidth: ISO_WEEKDAYS.length * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  touchTarget: { padding: (sizes.touchTarget - CIRCLE_SIZE) / 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.pill,
  },
  selected: { borderColor: palette.barApproved, backgroundColor: palette.brand },
}));

import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { Text } from './Text';

/** The labels of evenly spaced `hours`, from the left edge of a bar to its right edge. */
export function HourTicks({ hours }) {
  const { formatHour } = useFormatters();
  return (
    <View style={styles.ticks}>
      {hours.map((hour, index) => (
        <Text
          key={hour}
          variant="micro"
          color="secondaryText"
          maxFontSizeMultiplier={1.2}
          style={[
            styles.tick,
            index === 0 && styles.firstTick,
            index === hours.length - 1 && styles.lastTick,
          ]}
        >
          {formatHour(hour)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ticks: { flexDirection: 'row' },
  // The outer ticks take half a column each, which centres the others on their hours.
  tick: { flex: 2, textAlign: 'center' },
  firstTick: { flex: 1, textAlign: 'left' },
  lastTick: { flex: 1, textAlign: 'right' },
});

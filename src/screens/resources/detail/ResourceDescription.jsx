import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

// A longer description would push the day list off the first screen.
const MAX_UNCOLLAPSED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

export function ResourceDescription({ description }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = description.length > MAX_UNCOLLAPSED_LENGTH;
  const lineCount = isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined;

  return (
    <>
      <Text color="secondaryOnBrand" numberOfLines={lineCount}>
        {description}
      </Text>
      {isCollapsible && (
        <Touchable onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <Text variant="strong" color="accentOnBrand">
            {t(isExpanded ? 'resources.showLess' : 'resources.showMore')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, justifyContent: 'center' },
});

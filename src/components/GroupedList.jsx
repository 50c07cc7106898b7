import { SectionList, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { createThemedStyles, radii, spacing } from '../theme';
import { Divider } from './Card';
import { Text } from './Text';
import { useListProps } from './useListProps';

/** One row's part of a card, so that a virtualised list can mount the card's rows separately. */
export function GroupedCell({ index, rowCount, children }) {
  const styles = useStyles();
  const isLast = index === rowCount - 1;
  return (
    <View style={[styles.cell, index === 0 && styles.firstCell, isLast && styles.lastCell]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

/**
 * A virtualised list with a sticky header and one card per day. `sections` come from
 * `groupByDate`; `renderRow(item, section)` returns a row, which sets its own vertical padding.
 */
export function GroupedList({ query, sections, renderRow, ...props }) {
  const styles = useStyles();
  const { formatDay } = useFormatters();

  const renderSectionHeader = ({ section }) => (
    <Text role="heading" variant="heading" style={styles.header}>
      {formatDay(section.date)}
    </Text>
  );

  const renderItem = ({ item, index, section }) => (
    <GroupedCell index={index} rowCount={section.data.length}>
      {renderRow(item, section)}
    </GroupedCell>
  );

  return (
    <SectionList
      {...useListProps(query)}
      stickySectionHeadersEnabled
      initialNumToRender={20}
      sections={sections}
      keyExtractor={(item) => String(item.id)}
      renderSectionHeader={renderSectionHeader}
      renderItem={renderItem}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md, backgroundColor: palette.screen },
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  firstCell: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  lastCell: {
    marginBottom: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
}));

import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Icon } from '../components/Icon';
import { useBottomMargin } from '../components/Screen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../theme';

// VoiceOver has no trait for "tab" or "tablist": it expects buttons inside a "tabbar".
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const MAX_BADGE_COUNT = 99;
// On a narrower share of the screen, neighbouring labels would touch.
const MIN_WIDTH_PER_LABEL = 72;
const TAB_ICONS = {
  Resources: 'view-grid-outline',
  Reservations: 'calendar-month-outline',
  Approvals: 'check-decagram-outline',
  Inbox: 'bell-outline',
  Settings: 'cog-outline',
};

function Tab({ name, isSelected, hasLabel, badgeCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`common.tabs.${name}`);
  const color = isSelected ? 'accentOnBrand' : 'secondaryOnBrand';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={
        badgeCount ? t('common.tabWithUnread', { name: title, count: badgeCount }) : title
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={[styles.badge, badgeCount > 9 && styles.wideBadge]}>
            <Text variant="microStrong" color="onAction" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="microStrong"
        color={color}
        allowFontScaling={false}
        style={[styles.label, !hasLabel && styles.hidden]}
      >
        {title}
      </Text>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
    </Touchable>
  );
}

/**
 * The floating tab bar, with tabs of equal width. Its labels keep their size, as those of the
 * system's tab bars do. Where they do not all fit, only the selected tab shows its label.
 */
export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const bottom = useBottomMargin();
  const hasAllLabels = useWindowDimensions().width / state.routes.length >= MIN_WIDTH_PER_LABEL;

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <>
      <View style={[styles.backing, { height: bottom + sizes.tabBar / 2 }]} />
      <View accessibilityRole={BAR_ROLE} style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            isSelected={index === state.index}
            hasLabel={hasAllLabels || index === state.index}
            badgeCount={descriptors[route.key].options.tabBarBadge}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // Hides the rows that would otherwise show in the gap under the bar.
  backing: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: palette.screen },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: palette.brand,
    boxShadow: palette.floatingShadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: spacing.xs,
  },
  // A label may be wider than its tab.
  label: { width: 2 * sizes.touchTarget, textAlign: 'center' },
  hidden: { opacity: 0 },
  indicator: { width: spacing.lg, height: 3, borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: palette.accentOnBrand },
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.action,
  },
  wideBadge: { width: 28 },
}));

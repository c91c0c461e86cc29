import {
  colors,
  durationsMs,
  PressableSurface,
  radii,
  spacing,
  Text,
  useBottomPadding,
  useEasedValue,
  useIsOverlayOpen,
  useIsReducedMotion,
  useLayout,
  useMeasuredSize,
} from '@orbitling/ui';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { PlanetIcon } from 'phosphor-react-native/src/icons/Planet';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { bootstrapMessages as messages } from './bootstrap.messages';
import { TAB_SCREENS } from './screens';
import { TAB_BAR_PADDING, useTabBarLayout } from './useTabBarLayout';

const MAX_WIDTH = 460;
/** Narrower than this, a tab of a two-row bar has room for its label only. */
const MIN_TAB_WIDTH_WITH_ICON = 155;
const CONTENT_FADE = [`${colors.background.page}00`, `${colors.background.page}E6`, colors.background.page] as const;
const ICONS = { Home: HouseIcon, Learn: GraduationCapIcon, Explore: PlanetIcon, Rewards: TrophyIcon };

/** A floating capsule with a highlight that slides to the selected tab. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const paddingBottom = useBottomPadding();
  const { width, onLayout } = useMeasuredSize();
  const { fontScale } = useLayout();
  const { columnCount, hasTwoRows, tabHeight } = useTabBarLayout();
  const tabWidth = width / columnCount;
  const hasIcons = !hasTwoRows || tabWidth >= MIN_TAB_WIDTH_WITH_ICON;
  const durationMs = useIsReducedMotion() ? 0 : durationsMs.transition;
  const column = useEasedValue(state.index % columnCount, { durationMs });
  const row = useEasedValue(Math.floor(state.index / columnCount), { durationMs });
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: column.get() * tabWidth }, { translateY: row.get() * tabHeight }],
  }));
  if (useIsOverlayOpen()) return null;

  return (
    <View style={[styles.position, { paddingBottom }]}>
      <LinearGradient colors={CONTENT_FADE} style={[StyleSheet.absoluteFill, styles.fade]} />
      <View style={[styles.capsule, { maxWidth: MAX_WIDTH * fontScale }]}>
        <View role="tablist" onLayout={onLayout} style={styles.tabs}>
          <Animated.View style={[styles.highlight, { width: tabWidth, height: tabHeight }, highlightStyle]} />
          {TAB_SCREENS.map(({ name }, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'muted';
            const TabIcon = ICONS[name];
            return (
              <PressableSurface
                key={name}
                role="tab"
                aria-label={messages.tabs[name]}
                aria-selected={isSelected}
                surface="clear"
                onPress={() => navigation.navigate(name)}
                style={[
                  styles.tab,
                  hasTwoRows && styles.inlineTab,
                  { width: `${100 / columnCount}%`, height: tabHeight },
                ]}
              >
                {hasIcons && (
                  <TabIcon size={26} weight={isSelected ? 'fill' : 'bold'} color={colors.foreground[color]} />
                )}
                <Text variant="captionStrong" color={color} numberOfLines={1}>
                  {messages.tabs[name]}
                </Text>
              </PressableSurface>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.x4,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  capsule: {
    width: '100%',
    padding: TAB_BAR_PADDING,
    borderRadius: radii.sheet,
    backgroundColor: colors.background.raised,
    boxShadow: `0 6px 20px ${colors.background.scrim}`,
  },
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  highlight: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.background.selected,
  },
  tab: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  inlineTab: { flexDirection: 'row', gap: spacing.x1_5 },
});

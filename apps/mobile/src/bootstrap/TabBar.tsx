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

export const TAB_BAR_HEIGHT = 66;

const CONTENT_FADE = [`${colors.background.page}00`, `${colors.background.page}E6`, colors.background.page] as const;
const ICONS = { Home: HouseIcon, Learn: GraduationCapIcon, Explore: PlanetIcon, Rewards: TrophyIcon };

/** A floating capsule with a highlight that slides to the selected tab. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const paddingBottom = useBottomPadding();
  const { width, onLayout } = useMeasuredSize();
  const tabWidth = width / TAB_SCREENS.length;
  const position = useEasedValue(state.index, { durationMs: useIsReducedMotion() ? 0 : durationsMs.transition });
  const highlightStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * tabWidth }] }));
  if (useIsOverlayOpen()) return null;

  return (
    <View style={[styles.position, { paddingBottom }]}>
      <LinearGradient colors={CONTENT_FADE} style={[StyleSheet.absoluteFill, styles.fade]} />
      <View style={styles.capsule}>
        <View role="tablist" onLayout={onLayout} style={styles.tabs}>
          <Animated.View style={[styles.highlight, { width: tabWidth }, highlightStyle]} />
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
                style={styles.tab}
              >
                <TabIcon size={26} weight={isSelected ? 'fill' : 'bold'} color={colors.foreground[color]} />
                <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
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
    maxWidth: 460,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.background.raised,
    boxShadow: `0 6px 20px ${colors.background.scrim}`,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.background.selected,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

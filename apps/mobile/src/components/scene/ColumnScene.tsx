import { colors, radii, spacing, Text, useFeedback, useIsReducedMotion, type Size } from '@orbitling/ui';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Illustration } from '../Illustration';
import { useSceneTopInset } from './useSceneTopInset';

const GROUND_SIZE = { width: 1400, height: 130 };
/** From the bottom of the scene. */
const BASELINE_HEIGHT = 100;
const AXIS_WIDTH = 96;
const AXIS_LABEL_HEIGHT = 36;

/** `fraction` is the line's height, from 0 at the baseline to 1 at the top of the plot. */
export type GridLine = { fraction: number; label: string; imageAsset?: string };

type ColumnSceneProps<Item> = {
  size: Size;
  skyAsset: string;
  /** A picture of 1400 × 130 units, with the baseline 30 units under its top. */
  groundAsset: string;
  gridLines: readonly GridLine[];
  /** Columns grow beyond it when they all fit the scene. */
  minColumnWidth: number;
  items: readonly Item[];
  selectedId: string | null;
  getLabel: (item: Item) => string;
  /** The result stands on the baseline. */
  renderItem: (item: Item, plotHeight: number) => ReactNode;
  onSelect: (id: string) => void;
};

/** Pictures side by side against one vertical scale, for a `SceneScreen`. It scrolls to the selected one. */
export function ColumnScene<Item extends { id: string }>(props: ColumnSceneProps<Item>): ReactElement {
  const { size, skyAsset, groundAsset, gridLines, items, selectedId, getLabel, renderItem, onSelect } = props;
  const scrollRef = useRef<ScrollView>(null);
  const playFeedback = useFeedback();
  const isReducedMotion = useIsReducedMotion();
  const plotHeight = size.height - BASELINE_HEIGHT - useSceneTopInset() - spacing.x4;
  const columnWidth = Math.max(props.minColumnWidth, (size.width - AXIS_WIDTH - spacing.screenEdge) / items.length);
  const selectedIndex = items.findIndex(({ id }) => id === selectedId);
  const selectedOffset =
    selectedIndex === -1 ? null : Math.max(0, AXIS_WIDTH + (selectedIndex + 0.5) * columnWidth - size.width / 2);

  const scrollToSelected = useCallback(() => {
    if (selectedOffset !== null) scrollRef.current?.scrollTo({ x: selectedOffset, animated: !isReducedMotion });
  }, [isReducedMotion, selectedOffset]);
  useEffect(() => scrollToSelected(), [scrollToSelected]);

  function onPressItem(id: string): void {
    playFeedback('tap');
    onSelect(id);
  }

  return (
    <>
      <Illustration asset={skyAsset} fit="cover" style={StyleSheet.absoluteFill} />
      <Illustration asset={groundAsset} style={[styles.ground, { left: (size.width - GROUND_SIZE.width) / 2 }]} />
      {gridLines.map(({ fraction, label }) => (
        <View key={label} style={[styles.gridLine, { bottom: BASELINE_HEIGHT + fraction * plotHeight }]} />
      ))}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
        onContentSizeChange={scrollToSelected}
      >
        {items.map((item) => (
          <Pressable
            key={item.id}
            role="button"
            onPress={() => onPressItem(item.id)}
            style={({ pressed }) => [styles.column, { width: columnWidth }, pressed && styles.pressedColumn]}
          >
            <View style={[styles.plot, { height: plotHeight }]}>{renderItem(item, plotHeight)}</View>
            <View style={styles.columnFooter}>
              <SceneLabel text={getLabel(item)} isSelected={item.id === selectedId} />
            </View>
          </Pressable>
        ))}
      </ScrollView>
      {gridLines.map(({ fraction, label, imageAsset }) => (
        <View key={label} aria-hidden style={[styles.axisLabel, { bottom: BASELINE_HEIGHT + fraction * plotHeight }]}>
          {imageAsset !== undefined && <Illustration asset={imageAsset} size={AXIS_LABEL_HEIGHT} />}
          <SceneLabel text={label} />
        </View>
      ))}
    </>
  );
}

/** It does not grow with the text size, so that it covers no picture. The screen's panel repeats it in full. */
function SceneLabel({ text, isSelected }: { text: string; isSelected?: boolean }): ReactElement {
  return (
    <View style={[styles.label, isSelected && styles.selectedLabel]}>
      <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'default'} align="center" isFixedSize>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', bottom: 0, ...GROUND_SIZE },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    opacity: 0.3,
    backgroundColor: colors.foreground.reading,
  },
  axisLabel: {
    position: 'absolute',
    left: spacing.x2,
    flexDirection: 'row',
    alignItems: 'center',
    height: AXIS_LABEL_HEIGHT,
    marginBottom: -AXIS_LABEL_HEIGHT / 2,
    pointerEvents: 'none',
  },
  columns: { alignItems: 'flex-end', paddingLeft: AXIS_WIDTH, paddingRight: spacing.screenEdge },
  column: { alignItems: 'center' },
  pressedColumn: { opacity: 0.7 },
  plot: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end' },
  columnFooter: { height: BASELINE_HEIGHT, maxWidth: '100%', paddingTop: spacing.x3, paddingHorizontal: 1 },
  label: {
    paddingHorizontal: spacing.x1_5,
    paddingVertical: spacing.x0_5,
    borderRadius: radii.small,
    backgroundColor: colors.background.label,
  },
  selectedLabel: { backgroundColor: colors.background.primary },
});

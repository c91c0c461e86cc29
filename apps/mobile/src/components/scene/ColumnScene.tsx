import { colors, radii, spacing, Text, useFeedback, useIsReducedMotion, useLayout, type Size } from '@orbitling/ui';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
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
  /** Columns grow beyond it when they all fit the scene, or when enlarged text needs the room. */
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
  const columnCentersRef = useRef(new Map<string, number>());
  const { fontScale, isWide } = useLayout();
  const playFeedback = useFeedback();
  const isReducedMotion = useIsReducedMotion();
  const axisScale = isWide ? fontScale : 1;
  const plotHeight = size.height - BASELINE_HEIGHT - useSceneTopInset() - spacing.x4 * axisScale;
  const axisWidth = AXIS_WIDTH * axisScale;
  const axisLabelHeight = AXIS_LABEL_HEIGHT * axisScale;
  const columnWidth = Math.max(props.minColumnWidth, (size.width - axisWidth - spacing.screenEdge) / items.length);
  // The ground has room for only one line of enlarged text, so a column is then at least as wide as its label.
  const widthStyle =
    fontScale > 1 ? { minWidth: columnWidth, paddingHorizontal: spacing.x0_5 } : { width: columnWidth };

  const scrollToSelected = useCallback(() => {
    const centerX = selectedId === null ? undefined : columnCentersRef.current.get(selectedId);
    if (centerX === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, centerX - size.width / 2), animated: !isReducedMotion });
  }, [isReducedMotion, selectedId, size.width]);
  useEffect(() => scrollToSelected(), [scrollToSelected]);

  function onLayoutItem(id: string, { x, width }: LayoutRectangle): void {
    columnCentersRef.current.set(id, x + width / 2);
    if (id === selectedId) scrollToSelected();
  }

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
        contentContainerStyle={[styles.columns, { paddingLeft: axisWidth }]}
        onContentSizeChange={scrollToSelected}
      >
        {items.map((item) => (
          <Pressable
            key={item.id}
            role="button"
            onLayout={({ nativeEvent }) => onLayoutItem(item.id, nativeEvent.layout)}
            onPress={() => onPressItem(item.id)}
            style={({ pressed }) => [styles.column, widthStyle, pressed && styles.pressedColumn]}
          >
            <View style={[styles.plot, { height: plotHeight }]}>{renderItem(item, plotHeight)}</View>
            <View style={styles.columnFooter}>
              <SceneLabel text={getLabel(item)} isSelected={item.id === selectedId} />
            </View>
          </Pressable>
        ))}
      </ScrollView>
      {gridLines.map(({ fraction, label, imageAsset }) => (
        <View
          key={label}
          aria-hidden
          style={[
            styles.axisLabel,
            { height: axisLabelHeight, bottom: BASELINE_HEIGHT + fraction * plotHeight - axisLabelHeight / 2 },
          ]}
        >
          {imageAsset !== undefined && <Illustration asset={imageAsset} size={AXIS_LABEL_HEIGHT} />}
          <SceneLabel text={label} isFixedSize={!isWide} />
        </View>
      ))}
    </>
  );
}

type SceneLabelProps = {
  text: string;
  isSelected?: boolean;
  /** For a phone's axis, whose labels would cover each other. The screen's panel gives the measurements. */
  isFixedSize?: boolean;
};

function SceneLabel({ text, isSelected, isFixedSize }: SceneLabelProps): ReactElement {
  return (
    <View style={[styles.label, isSelected && styles.selectedLabel]}>
      <Text
        variant="captionStrong"
        color={isSelected ? 'onPrimary' : 'default'}
        align="center"
        isFixedSize={isFixedSize}
      >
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
    pointerEvents: 'none',
  },
  columns: { alignItems: 'flex-end', paddingRight: spacing.screenEdge },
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

import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/metrics';

/** Yoga adds widths as 32-bit floats, so cells that total exactly 100% can exceed the row and wrap early. */
const ROW_WIDTH_PERCENT = 99.999;

type GridProps = { columnCount: number; gap?: keyof typeof spacing; children: ReactNode };

/** Equal columns. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount, gap = 'x3', children }: GridProps): ReactElement {
  const cellPadding = spacing[gap] / 2;
  const widthPercent = ROW_WIDTH_PERCENT / columnCount;
  return (
    <View style={[styles.grid, { margin: -cellPadding }]}>
      {Children.map(
        children,
        (child) => child && <View style={{ width: `${widthPercent}%`, padding: cellPadding }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});

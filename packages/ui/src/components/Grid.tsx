import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/metrics';

type GridProps = { columnCount: number; gap?: keyof typeof spacing; children: ReactNode };

/** Equal columns. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount, gap = 'x3', children }: GridProps): ReactElement {
  const cellPadding = spacing[gap] / 2;
  // Rounded down, because thirds that add up to a hair over 100% wrap early.
  const widthPercent = Math.floor(10000 / columnCount) / 100;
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

import { colors, Grid, PressableSurface, radii, sizes, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

type SwatchPickerProps<Id extends string> = {
  label: string;
  ids: readonly Id[];
  names: Record<Id, string>;
  selectedId: Id;
  renderSwatch: (id: Id) => ReactElement;
  onSelect: (id: Id) => void;
};

/** Narrower screens have no room for six touch targets in a row. */
const SINGLE_ROW_WIDTH = 350;

export function SwatchPicker<Id extends string>(props: SwatchPickerProps<Id>): ReactElement {
  const { label, ids, names, selectedId, renderSwatch, onSelect } = props;
  const { width } = useLayout();
  return (
    <Stack role="radiogroup" aria-label={label} gap="x2">
      <Text variant="bodyStrong">{label}</Text>
      <Grid columnCount={width < SINGLE_ROW_WIDTH ? ids.length / 2 : ids.length} gap="x1">
        {ids.map((id) => (
          <PressableSurface
            key={id}
            role="radio"
            aria-label={names[id]}
            aria-checked={id === selectedId}
            surface={id === selectedId ? 'selected' : 'raised'}
            feedback="select"
            onPress={() => onSelect(id)}
            style={[styles.swatch, id === selectedId && styles.selected]}
          >
            {renderSwatch(id)}
          </PressableSurface>
        ))}
      </Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.button,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.foreground.primary },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { colors } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            surface={isSelected ? 'selected' : 'clear'}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isLargeText && styles.largeSegment]}
          >
            <Text variant="captionStrong" color={isSelected ? 'default' : 'muted'} align="center">
              {option.label}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.x1,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.stroke.divider,
    backgroundColor: colors.background.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.x1,
    borderRadius: radii.medium,
  },
  largeSegment: { paddingHorizontal: spacing.x2 },
});

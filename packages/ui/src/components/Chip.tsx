import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: Icon;
  /** What a press does, for screen readers, when `label` does not say it. */
  hint?: string;
  /** Set for a filter or a toggle; omit for a plain action. */
  isSelected?: boolean;
};

export function Chip({ label, onPress, icon: ChipIcon, hint, isSelected }: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'default';
  return (
    <PressableSurface
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isSelected}
      surface={isSelected ? 'selected' : 'raised'}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {ChipIcon && <ChipIcon size={20} weight="fill" color={colors.foreground[color]} />}
      <Text variant="bodyStrong" color={color} align="center">
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.x1_5,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.x3,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.foreground.primary },
});

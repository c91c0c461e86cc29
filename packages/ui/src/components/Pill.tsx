import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ForegroundColor } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';
import { Text } from './Text';

type PillProps = {
  text: string;
  color?: ForegroundColor;
  icon?: Icon;
  iconColor?: ForegroundColor;
  size?: 'medium' | 'small';
};

/** A short value or status. It is not a control; see `Chip`. */
export function Pill({
  text,
  color = 'default',
  icon: PillIcon,
  iconColor = color,
  size = 'medium',
}: PillProps): ReactElement {
  const isSmall = size === 'small';
  return (
    <View style={[styles.pill, styles[size]]}>
      {PillIcon && <PillIcon size={isSmall ? 15 : 20} weight="fill" color={colors.foreground[iconColor]} />}
      <Text variant={isSmall ? 'captionStrong' : 'bodyStrong'} color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.x1_5,
    paddingHorizontal: spacing.x3,
    borderRadius: radii.sheet,
    backgroundColor: colors.background.raised,
  },
  medium: { paddingVertical: spacing.x2 },
  small: { paddingVertical: spacing.x1 },
});

import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { colors, type ForegroundColor, type Surface } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

const APPEARANCES: Record<ButtonVariant | 'disabled', { surface: Surface; color: ForegroundColor }> = {
  primary: { surface: 'primary', color: 'onPrimary' },
  secondary: { surface: 'raised', color: 'default' },
  text: { surface: 'clear', color: 'information' },
  danger: { surface: 'danger', color: 'onPrimary' },
  disabled: { surface: 'raised', color: 'muted' },
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  icon?: Icon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon: LeadingIcon,
    isDisabled,
    isLoading,
    style,
  } = props;
  const { isLargeText } = useLayout();
  const { surface, color } = APPEARANCES[isDisabled ? 'disabled' : variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      surface={surface}
      onPress={onPress}
      style={[styles.button, styles[size], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors.foreground[color]} />}
      {LeadingIcon && !isLoading && !isLargeText && (
        <LeadingIcon size={22} weight="fill" color={colors.foreground[color]} />
      )}
      <Text variant="heading" color={color} align="center">
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.x2,
    paddingVertical: spacing.x2,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.x5 },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.x4 },
});

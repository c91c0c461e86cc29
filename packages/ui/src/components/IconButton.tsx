import type { Icon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../tokens/colors';
import { radii, sizes } from '../tokens/metrics';
import { PressableSurface } from './PressableSurface';

type IconButtonProps = {
  icon: Icon;
  label: string;
  onPress: () => void;
  weight?: IconWeight;
  isPrimary?: boolean;
  /** `square` matches the height of a large button beside it. */
  shape?: 'round' | 'square';
  isDisabled?: boolean;
};

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon: ButtonIcon, label, onPress, weight = 'bold', isPrimary, shape = 'round', isDisabled } = props;
  const iconColor = isPrimary ? colors.foreground.onPrimary : colors.foreground.default;
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      surface={isPrimary ? 'primary' : 'raised'}
      onPress={onPress}
      style={[styles.button, styles[shape]]}
    >
      <ButtonIcon size={22} weight={weight} color={isDisabled ? colors.stroke.control : iconColor} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  square: { width: sizes.button, height: sizes.button, borderRadius: radii.button },
});

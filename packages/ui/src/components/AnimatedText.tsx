import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { useFontScale } from '../hooks/useUiPreferences';
import { colors, type ForegroundColor } from '../tokens/colors';
import { textStyles, type TextVariant } from '../tokens/typography';
import { scaleFont } from './text-scale.rules';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type AnimatedTextProps = {
  text: DerivedValue<string>;
  /** What the value is, for screen readers. */
  label: string;
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  style?: StyleProp<ViewStyle>;
};

/**
 * One line of text that changes without a React commit. It fills its parent's width. A read-only TextInput is the only
 * core view whose text the UI thread can set.
 */
export function AnimatedText(props: AnimatedTextProps): ReactElement {
  const { text, label, variant = 'bodyStrong', color = 'default', align, style } = props;
  const scaledFont = scaleFont(textStyles[variant], useFontScale());
  const [initialText] = useState(() => text.get());
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <View style={[styles.frame, style]}>
      <AnimatedTextInput
        aria-label={label}
        readOnly
        tabIndex={-1}
        defaultValue={initialText}
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[textStyles[variant], scaledFont, styles.input, { color: colors.foreground[color], textAlign: align }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On Android a TextInput ignores pointerEvents, and blocks a scroll or drag that starts on it.
  frame: { width: '100%', pointerEvents: 'none' },
  input: { width: '100%', padding: 0 },
});

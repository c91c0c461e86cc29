import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFontScale } from '../hooks/useUiPreferences';
import { colors } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';
import { fontFamilies } from '../tokens/typography';
import { Stack } from './Stack';
import { Text } from './Text';
import { scaleFont } from './text-scale.rules';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & { label: string; error?: string | null };

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  const scaledFont = scaleFont(StyleSheet.flatten([styles.input, style]), useFontScale());
  useAnnouncement(error);
  return (
    <Stack gap="x1_5">
      <Text variant="captionStrong" color="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        allowFontScaling={false}
        placeholderTextColor={colors.foreground.muted}
        selectionColor={colors.foreground.information}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, style, scaledFont]}
      />
      {hasError && (
        <Text variant="captionStrong" color="error">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.x4,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.stroke.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.background.card,
    color: colors.foreground.default,
    fontFamily: fontFamilies.regular,
    fontSize: 18,
  },
  focused: { borderColor: colors.foreground.primary },
  invalid: { borderColor: colors.foreground.error },
});

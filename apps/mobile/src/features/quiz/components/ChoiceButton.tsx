import { colors, PressableSurface, radii, spacing, Text, useLayout, type Surface } from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { quizMessages as messages } from '../quiz.messages';

export type ChoiceState = 'idle' | 'spoken' | 'selected' | 'correct' | 'wrong' | 'dimmed';

const APPEARANCES: Record<ChoiceState, { surface: Surface; accentColor?: string; icon?: Icon; hint?: string }> = {
  idle: { surface: 'card' },
  dimmed: { surface: 'card' },
  spoken: { surface: 'raised', accentColor: colors.foreground.cyan },
  selected: { surface: 'selected', accentColor: colors.foreground.primary },
  correct: {
    surface: 'success',
    accentColor: colors.foreground.success,
    icon: CheckIcon,
    hint: messages.choiceStates.correct,
  },
  wrong: { surface: 'error', accentColor: colors.foreground.error, icon: XIcon, hint: messages.choiceStates.wrong },
};

type ChoiceButtonProps = {
  letter: string | undefined;
  text: string | undefined;
  imageAsset: string | undefined;
  state: ChoiceState;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function ChoiceButton({
  letter,
  text,
  imageAsset,
  state,
  isSelected,
  isDisabled,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const { isCompact } = useLayout();
  const { surface, accentColor, icon: StateIcon, hint } = APPEARANCES[state];
  const hasPicture = imageAsset !== undefined;
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      accessibilityHint={hint}
      disabled={isDisabled}
      surface={surface}
      feedback={null}
      onPress={onPress}
      style={[styles.choice, !hasPicture && styles.textChoice, { borderColor: accentColor ?? 'transparent' }]}
    >
      {hasPicture && <Illustration asset={imageAsset} size={isCompact ? 76 : 116} />}
      <View
        style={[
          styles.marker,
          hasPicture && styles.cornerMarker,
          { backgroundColor: accentColor ?? colors.background.raised },
        ]}
      >
        {StateIcon ? (
          <StateIcon size={18} weight="bold" color={colors.foreground.onPrimary} />
        ) : (
          <Text variant="bodyStrong" color={accentColor ? 'onPrimary' : 'muted'} isFixedSize>
            {letter}
          </Text>
        )}
      </View>
      <Text
        variant="bodyStrong"
        color={state === 'dimmed' ? 'muted' : 'default'}
        align={hasPicture ? 'center' : 'left'}
      >
        {text}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.x1,
    minHeight: 60,
    padding: spacing.x3,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  textChoice: { flexDirection: 'row', gap: spacing.x3, paddingVertical: spacing.x2 },
  marker: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  cornerMarker: { position: 'absolute', top: spacing.x2, left: spacing.x2 },
});

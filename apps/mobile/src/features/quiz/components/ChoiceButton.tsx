import { colors, PressableSurface, radii, spacing, Text, textStyles, useLayout, type Surface } from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { quizMessages as messages } from '../quiz.messages';

const MIN_MARKER_SIZE = 32;
const MARKER_ICON_RATIO = 0.6;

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
  const { fontScale, isCompact, isLargeText, isStacked } = useLayout();
  const { surface, accentColor, icon: StateIcon, hint } = APPEARANCES[state];
  const isTile = imageAsset !== undefined && !isLargeText;
  const markerSize = Math.max(MIN_MARKER_SIZE, textStyles.bodyStrong.lineHeight * fontScale);
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      accessibilityHint={hint}
      disabled={isDisabled}
      surface={surface}
      feedback={null}
      onPress={onPress}
      style={[
        styles.choice,
        !isTile && styles.row,
        isStacked && styles.wrapping,
        { borderColor: accentColor ?? 'transparent' },
      ]}
    >
      <View
        style={[
          styles.marker,
          isTile && styles.cornerMarker,
          { width: markerSize, height: markerSize, backgroundColor: accentColor ?? colors.background.raised },
        ]}
      >
        {StateIcon ? (
          <StateIcon size={MARKER_ICON_RATIO * markerSize} weight="bold" color={colors.foreground.onPrimary} />
        ) : (
          <Text variant="bodyStrong" color={accentColor ? 'onPrimary' : 'muted'}>
            {letter}
          </Text>
        )}
      </View>
      {imageAsset !== undefined && <Illustration asset={imageAsset} size={isTile && !isCompact ? 116 : 76} />}
      <Text variant="bodyStrong" color={state === 'dimmed' ? 'muted' : 'default'} align={isTile ? 'center' : 'left'}>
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
  row: { flexDirection: 'row', gap: spacing.x3, paddingVertical: spacing.x2 },
  // A text that does not fit on one line beside the marker takes the full width under it.
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.x1 },
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  cornerMarker: { position: 'absolute', zIndex: 1, top: spacing.x2, left: spacing.x2 },
});

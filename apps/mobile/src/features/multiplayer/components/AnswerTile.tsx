import { colors, PressableSurface, radii, spacing, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import type { PublicQuestion } from '../protocol/game-message.schema';
import { useStageScale } from '../useStageScale';
import { getChoiceSymbol } from './choice-symbols';
import { StageText } from './StageText';

const FRAME_WIDTH = spacing.x1;

type AnswerTileProps = {
  question: PublicQuestion;
  choiceIndex: number;
  /** The choice is being read aloud. */
  isSpoken?: boolean;
  /** Without it the tile is not a control. */
  onAnswer?: (choiceIndex: number) => void;
};

export function AnswerTile({ question, choiceIndex, isSpoken, onAnswer }: AnswerTileProps): ReactElement {
  const scale = useStageScale();
  const { isWide } = useLayout();
  const { icon: SymbolIcon, color, name } = getChoiceSymbol(choiceIndex);
  const imageAsset = question.choiceImageAssets?.[choiceIndex];
  const hasPicture = imageAsset !== undefined;
  const face = (
    <View
      style={[
        styles.face,
        isWide && styles.wideFace,
        isSpoken && styles.spokenFace,
        { backgroundColor: colors.foreground[color] },
      ]}
    >
      <View style={hasPicture && !isWide && styles.cornerSymbol}>
        <SymbolIcon size={(hasPicture ? 28 : 42) * scale} weight="fill" color={colors.background.page} />
      </View>
      {hasPicture && (
        <View style={styles.pictureFrame}>
          <Illustration asset={imageAsset} size={96 * scale} />
        </View>
      )}
      <StageText size={20} color="onPrimary" align={isWide ? 'left' : 'center'}>
        {question.choices[choiceIndex]}
      </StageText>
    </View>
  );
  if (!onAnswer) {
    return (
      <View accessible accessibilityHint={name} style={styles.tile}>
        {face}
      </View>
    );
  }
  return (
    <PressableSurface
      accessibilityHint={name}
      surface="clear"
      feedback="select"
      onPress={() => onAnswer(choiceIndex)}
      style={styles.tile}
    >
      {face}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: FRAME_WIDTH, borderRadius: radii.card + FRAME_WIDTH },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.x1_5,
    padding: spacing.x1_5,
    borderRadius: radii.card,
    borderWidth: FRAME_WIDTH,
    borderColor: 'transparent',
  },
  wideFace: { flexDirection: 'row', justifyContent: 'flex-start', gap: spacing.x5, paddingHorizontal: spacing.x5 },
  spokenFace: { borderColor: colors.foreground.default },
  cornerSymbol: { position: 'absolute', top: spacing.x1, left: spacing.x1 },
  pictureFrame: {
    padding: spacing.x1_5,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.background.card,
  },
});

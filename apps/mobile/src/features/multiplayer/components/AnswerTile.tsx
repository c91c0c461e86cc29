import { colors, PressableSurface, radii, spacing, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import type { PublicQuestion } from '../protocol/game-message.schema';
import { useStageScale, useTimedBaseSize } from '../useStageScale';
import { getChoiceSymbol } from './choice-symbols';
import { StageText } from './StageText';

const FRAME_WIDTH = spacing.x1;
const EDGE_HEIGHT = spacing.x1_5;
const PICTURE_SIZES = { standard: 92, largeTextTablet: 72, largeTextPhone: 46 };
const PICTURE_PADDING = spacing.x1_5;
/** The screen's edges, the padding of a row and the gap after its symbol. */
const ROW_SPACING = 2 * (spacing.screenEdge + spacing.x3) + spacing.x2;
/** Choices up to this many characters fit on one line at the larger font size. */
const MAX_SHORT_CHOICE_LENGTH = 9;

type TileFaceProps = { question: PublicQuestion; choiceIndex: number };

function TileFace({ question: { choices, choiceImageAssets }, choiceIndex }: TileFaceProps): ReactElement {
  const scale = useStageScale();
  const baseSize = useTimedBaseSize();
  const { isWide, isLandscape, isLargeText } = useLayout();
  const isRow = isLandscape || isLargeText;
  const { icon: SymbolIcon, color } = getChoiceSymbol(choiceIndex);
  const imageAsset = choiceImageAssets?.[choiceIndex];
  const hasPicture = imageAsset !== undefined;
  const hasShortChoices = choices.every((choice) => choice.length <= MAX_SHORT_CHOICE_LENGTH);
  const symbolSize = (hasPicture || isLargeText ? 28 : 42) * scale;
  const largeTextPictureSize = isWide ? PICTURE_SIZES.largeTextTablet : PICTURE_SIZES.largeTextPhone;
  const pictureSize = (isLargeText ? largeTextPictureSize : PICTURE_SIZES.standard) * scale;
  const pictureWidth = hasPicture ? pictureSize + 2 * PICTURE_PADDING + spacing.x2 : 0;
  return (
    <View
      style={[
        styles.face,
        isRow && styles.rowFace,
        isRow && isWide && (isLargeText ? styles.largeTextTabletFace : styles.tabletFace),
        { backgroundColor: colors.foreground[color] },
      ]}
    >
      <View style={styles.watermark}>
        <SymbolIcon size={150 * scale} weight="fill" color={colors.foreground.default} />
      </View>
      <View style={styles.edge} />
      <View style={hasPicture && !isRow && styles.cornerSymbol}>
        <SymbolIcon size={symbolSize} weight="fill" color={colors.foreground.onPrimary} />
      </View>
      {hasPicture && (
        <View style={styles.pictureFrame}>
          <Illustration asset={imageAsset} size={pictureSize} />
        </View>
      )}
      <StageText
        size={hasShortChoices ? 26 : 20}
        baseSize={baseSize}
        reservedWidth={ROW_SPACING + symbolSize + pictureWidth}
        color="onPrimary"
        align={isRow ? 'left' : 'center'}
      >
        {choices[choiceIndex]}
      </StageText>
    </View>
  );
}

type AnswerTileProps = TileFaceProps & {
  /** The choice is being read aloud. */
  isSpoken?: boolean;
  /** Without it the tile is not a control. */
  onAnswer?: (choiceIndex: number) => void;
};

export function AnswerTile({ question, choiceIndex, isSpoken, onAnswer }: AnswerTileProps): ReactElement {
  const tileProps = {
    accessibilityHint: getChoiceSymbol(choiceIndex).name,
    style: [styles.tile, isSpoken && styles.spokenTile],
    children: <TileFace question={question} choiceIndex={choiceIndex} />,
  };
  if (!onAnswer) return <View accessible {...tileProps} />;
  return <PressableSurface surface="clear" feedback="select" onPress={() => onAnswer(choiceIndex)} {...tileProps} />;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.card + FRAME_WIDTH, borderWidth: FRAME_WIDTH, borderColor: 'transparent' },
  spokenTile: { borderColor: colors.foreground.default },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.x1,
    padding: spacing.x2,
    paddingBottom: spacing.x1_5 + EDGE_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  rowFace: { flexDirection: 'row', justifyContent: 'flex-start', gap: spacing.x2, paddingHorizontal: spacing.x3 },
  tabletFace: { gap: spacing.x5, paddingHorizontal: spacing.x6 },
  largeTextTabletFace: { gap: spacing.x3, paddingLeft: spacing.x4 },
  watermark: {
    position: 'absolute',
    right: -spacing.x10,
    bottom: -spacing.x10,
    opacity: 0.2,
    transform: [{ rotate: '-16deg' }],
  },
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: EDGE_HEIGHT,
    opacity: 0.3,
    backgroundColor: colors.background.feature,
  },
  cornerSymbol: { position: 'absolute', top: spacing.x2, left: spacing.x2 },
  pictureFrame: {
    padding: PICTURE_PADDING,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.background.card,
  },
});

import { colors, radii, Row, spacing, Stack, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../../platform/number-format.rules';
import type { Standing } from '../protocol/game-message.schema';
import { useStageFontSize, useStageScale } from '../useStageScale';
import { PlayerAvatar } from './PlayerAvatar';
import { PlayerStatus } from './PlayerStatus';
import { StageText } from './StageText';

const POSITION_FONT = { size: 20 };
/** The width of the widest digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.7;

type StandingRowProps = { standing: Standing; isOwn?: boolean; children?: ReactNode };

/** `children` form a line under the name and score. */
export function StandingRow({ standing, isOwn = false, children }: StandingRowProps): ReactElement {
  const { position, name, score, isAway } = standing;
  const scale = useStageScale();
  const { isStacked } = useLayout();
  const positionWidth = useStageFontSize(POSITION_FONT) * DIGIT_WIDTH_RATIO;
  const leading = (
    <>
      <StageText
        {...POSITION_FONT}
        color={position === 1 ? 'primary' : 'muted'}
        align="center"
        style={[styles.number, { minWidth: positionWidth }]}
      >
        {position}
      </StageText>
      <PlayerAvatar player={standing} size={44 * scale} />
    </>
  );
  const nameLine = (
    <Row isWrapping isFlexible={!isStacked} style={styles.nameLine}>
      <StageText variant="bodyStrong" size={16}>
        {name}
      </StageText>
      <PlayerStatus isAway={isAway} isOwn={isOwn} />
    </Row>
  );
  const scoreText = (
    <StageText size={19} style={[styles.number, styles.score]}>
      {formatNumber(score)}
    </StageText>
  );

  if (isStacked) {
    return (
      <Stack accessible gap="x0_5" style={styles.row}>
        <Row>
          {leading}
          {scoreText}
        </Row>
        {nameLine}
        {children}
      </Stack>
    );
  }
  return (
    <Row accessible style={styles.row}>
      {leading}
      <Stack gap="x0_5" isFlexible>
        <Row gap="x2">
          {nameLine}
          {scoreText}
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.x4,
    paddingVertical: spacing.x2,
    borderRadius: radii.button,
    backgroundColor: colors.background.card,
  },
  nameLine: { columnGap: spacing.x2, rowGap: 0 },
  number: { flexShrink: 0 },
  score: { marginLeft: 'auto' },
});

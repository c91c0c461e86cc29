import { colors, radii, Row, spacing, Stack } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../../platform/number-format.rules';
import type { Standing } from '../protocol/game-message.schema';
import { useStageScale } from '../useStageScale';
import { PlayerAvatar } from './PlayerAvatar';
import { PlayerStatus } from './PlayerStatus';
import { StageText } from './StageText';

type StandingRowProps = { standing: Standing; isOwn?: boolean; children?: ReactNode };

/** `children` form a second line under the name and score. */
export function StandingRow({ standing, isOwn = false, children }: StandingRowProps): ReactElement {
  const { position, name, score, isAway } = standing;
  const scale = useStageScale();
  return (
    <Row accessible style={styles.row}>
      <StageText
        size={20}
        color={position === 1 ? 'primary' : 'muted'}
        align="center"
        style={[styles.number, { minWidth: 14 * scale }]}
      >
        {position}
      </StageText>
      <PlayerAvatar player={standing} size={44 * scale} />
      <Stack gap="x0_5" isFlexible>
        <Row gap="x2">
          <Row gap="x2" isFlexible>
            <StageText variant="bodyStrong" size={16}>
              {name}
            </StageText>
            <Stack>
              <PlayerStatus isAway={isAway} isOwn={isOwn} />
            </Stack>
          </Row>
          <StageText size={19} style={styles.number}>
            {formatNumber(score)}
          </StageText>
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
  number: { flexShrink: 0 },
});

import { getRankTitle } from '@orbitling/content';
import { Card, ProgressBar, Row, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { RankBadge } from '../../../components/RankBadge';
import { getXpBarFraction } from '../../progress/progress.rules';
import { useProgress } from '../../progress/useProgress';
import { homeMessages as messages } from '../home.messages';

export function RankCard(): ReactElement {
  const { rankIndex, xp } = useProgress();
  return (
    <Card>
      <Row>
        <RankBadge rankIndex={rankIndex} size={48} />
        <Stack gap="x1_5" isFlexible>
          <Row gap="x0_5" justify="space-between" isWrapping>
            <Text variant="heading">{getRankTitle(rankIndex)}</Text>
            <Text variant="caption" color="muted">
              {messages.rankSummary(rankIndex, xp)}
            </Text>
          </Row>
          <ProgressBar fraction={getXpBarFraction(xp)} label={messages.xpBar} />
        </Stack>
      </Row>
    </Card>
  );
}

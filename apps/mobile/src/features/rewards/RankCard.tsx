import { getRankTitle } from '@orbitling/content';
import { Card, MediaRow, ProgressBar, Row, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { RankBadge } from '../../components/RankBadge';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { getXpBarFraction } from '../progress/progress.rules';
import { useProgress } from '../progress/useProgress';
import { rankMessages as messages } from './rewards.messages';

export function RankCard(): ReactElement {
  const navigation = useAppNavigation();
  const { rankIndex, xp } = useProgress();
  return (
    <Card onPress={() => navigation.navigate('Ranks')}>
      <MediaRow leading={<RankBadge rankIndex={rankIndex} size={48} />}>
        <Stack gap="x1_5">
          <Row gap="x0_5" justify="space-between" isWrapping>
            <Text variant="heading">{getRankTitle(rankIndex)}</Text>
            <Text variant="caption" color="muted">
              {messages.summary(rankIndex, xp)}
            </Text>
          </Row>
          <ProgressBar fraction={getXpBarFraction(xp)} label={messages.xpBar} />
        </Stack>
      </MediaRow>
    </Card>
  );
}

import { Row, Screen, sizes, spacing, Stack, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { MatchSettings } from '../multiplayer.types';
import type { Standing } from '../protocol/game-message.schema';
import { isWinner } from '../scoring.rules';
import { useFeedbackEffect } from '../useFeedbackEffect';
import { NameHeading } from './NameHeading';
import { PodiumColumn } from './PodiumColumn';
import { StageText } from './StageText';
import { StandingRow } from './StandingRow';

type PodiumViewProps = {
  settings: MatchSettings;
  standings: readonly Standing[];
  ownPlayerId?: string;
  footer: ReactNode;
};

function getHeadline(standings: readonly Standing[]): string {
  const [winner, otherWinner] = standings.filter(isWinner);
  if (!winner) return messages.noWinner;
  return otherWinner ? messages.tie : messages.winner(winner.name);
}

export function PodiumView({ settings, standings, ownPlayerId, footer }: PodiumViewProps): ReactElement {
  const { isLandscape, isLargeText } = useLayout();
  const [first, second, third, ...others] = standings;
  // Large text does not fit over a step, so the list then names every player.
  const listedStandings = isLargeText ? standings : others;
  const headline = getHeadline(standings);
  useFeedbackEffect('reward');
  useAnnouncement(headline);
  return (
    <Screen width="page" glow="violet" hasConfetti footer={footer}>
      <Stack gap="x3" align="center" justify="center" style={[styles.layout, isLandscape && styles.landscape]}>
        <Stack gap="x1" style={styles.section}>
          <StageText variant="captionStrong" size={13} color="primary" align="center">
            {messages.matchSummary(settings)}
          </StageText>
          <NameHeading text={headline} />
          <Row aria-hidden={isLargeText} gap="x2" align="flex-end" justify="center">
            {[second, first, third].map(
              (standing) =>
                standing && (
                  <PodiumColumn
                    key={standing.id}
                    standing={standing}
                    hasCaption={!isLargeText}
                    isOwn={standing.id === ownPlayerId}
                  />
                ),
            )}
          </Row>
        </Stack>
        {listedStandings.length > 0 && (
          <Stack gap="x2" style={styles.section}>
            {listedStandings.map((standing) => (
              <StandingRow key={standing.id} standing={standing} isOwn={standing.id === ownPlayerId} />
            ))}
          </Stack>
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1 },
  landscape: { flexDirection: 'row', gap: spacing.x10 },
  section: { flexShrink: 1, width: '100%', maxWidth: sizes.column },
});

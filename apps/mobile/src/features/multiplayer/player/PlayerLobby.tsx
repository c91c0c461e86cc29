import { Card, Pill, Screen, Stack } from '@orbitling/ui';
import { PlanetIcon } from 'phosphor-react-native/src/icons/Planet';
import type { ReactElement } from 'react';
import { ResultHeading } from '../../../components/ResultHeading';
import { ResultLayout } from '../../../components/ResultLayout';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { PlayerGrid } from '../components/PlayerGrid';
import { multiplayerMessages } from '../multiplayer.messages';
import { useFeedbackEffect } from '../useFeedbackEffect';
import type { PlayerViewProps } from './player-view.types';
import { playerMessages as messages } from './player.messages';

export function PlayerLobby({ snapshot, ownStanding, footer }: PlayerViewProps<'lobby'>): ReactElement {
  useFeedbackEffect('correct');
  return (
    <Screen width="page" glow="violet" header={<ScreenHeader kind="close" />} footer={footer}>
      <ResultLayout
        heading={
          <Stack align="center">
            <ResultHeading pose="cheer" title={messages.lobbyTitle} detail={messages.lobbyText} />
            <Pill
              size="small"
              icon={PlanetIcon}
              iconColor="primary"
              text={multiplayerMessages.matchSummary(snapshot)}
            />
          </Stack>
        }
      >
        <Card>
          <PlayerGrid players={snapshot.standings} ownPlayerId={ownStanding.id} />
        </Card>
      </ResultLayout>
    </Screen>
  );
}

import { Button, Dialog, ListGroup, ListRow, Screen, Sheet, useAnnouncement } from '@orbitling/ui';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactElement } from 'react';
import { Columns } from '../../../components/Columns';
import { commonMessages } from '../../../components/common.messages';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { Avatar } from '../../profiles/Avatar';
import { MatchSettingsFields } from '../components/MatchSettingsFields';
import { PlayerGrid } from '../components/PlayerGrid';
import { HOSTED_QUESTION_COUNTS } from '../multiplayer.constants';
import { multiplayerMessages } from '../multiplayer.messages';
import type { Invitation } from '../protocol/invitation.rules';
import { useFeedbackEffect } from '../useFeedbackEffect';
import { hostMessages as messages } from './host.messages';
import { findPlayer, getConnectedPlayers } from './host.rules';
import { InvitationCard } from './InvitationCard';
import type { HostGameModel } from './useHostGame';

export function HostLobby({ model, invitation }: { model: HostGameModel; invitation: Invitation }): ReactElement {
  const navigation = useAppNavigation();
  const { players, match } = model.state;
  const [isEditing, setIsEditing] = useState(false);
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const selectedPlayer = selectedPlayerId === null ? undefined : findPlayer(model.state, selectedPlayerId);
  const hasPlayers = players.length > 0;
  const canStart = getConnectedPlayers(model.state).length > 0;
  useFeedbackEffect(hasPlayers ? 'select' : null, players.length);
  useAnnouncement(hasPlayers ? messages.lobbyStatus(players.map(({ name }) => name)) : null);

  return (
    <>
      <Screen
        width="page"
        header={<ScreenHeader kind="close" title={messages.lobbyTitle} />}
        footer={
          <Button
            label={canStart ? multiplayerMessages.start : messages.waitingForPlayers}
            isDisabled={!canStart}
            onPress={model.onAdvance}
          />
        }
      >
        <Columns isLandscapeOnly leading={<InvitationCard invitation={invitation} />}>
          <PlayerGrid players={players} onRemove={setSelectedPlayerId} />
          <ListGroup>
            <ListRow
              icon={PencilSimpleIcon}
              iconColor="primary"
              title={messages.changeSettings}
              detail={multiplayerMessages.matchSummary(match)}
              onPress={() => setIsEditing(true)}
            />
            {!hasPlayers && (
              <ListRow
                icon={InfoIcon}
                title={messages.helpTitle}
                detail={messages.helpText}
                onPress={() => navigation.replace('OneDeviceSetup')}
              />
            )}
          </ListGroup>
        </Columns>
      </Screen>
      {isEditing && (
        <Sheet
          title={messages.changeSettings}
          closeLabel={commonMessages.close}
          onClose={() => setIsEditing(false)}
          footer={<Button label={commonMessages.done} onPress={() => setIsEditing(false)} />}
        >
          <MatchSettingsFields
            settings={match}
            countLabel={multiplayerMessages.questions}
            countRange={HOSTED_QUESTION_COUNTS}
            onChange={model.onNewMatch}
          />
        </Sheet>
      )}
      {selectedPlayer && (
        <Dialog
          artwork={<Avatar avatarId={selectedPlayer.avatarId} size={88} />}
          title={messages.removeTitle}
          description={messages.removeText(selectedPlayer.name)}
          confirmAction={{
            variant: 'danger',
            label: messages.confirmRemove,
            onPress: () => model.onRemovePlayer(selectedPlayer.id),
          }}
          cancelAction={{ label: messages.cancelRemove, onPress: () => setSelectedPlayerId(null) }}
        />
      )}
    </>
  );
}

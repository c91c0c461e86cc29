import { Button, Screen } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { Columns } from '../../../components/Columns';
import { LeaveDialog } from '../../../components/LeaveDialog';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useLeaveConfirmation } from '../../../components/useLeaveConfirmation';
import { MatchSettingsFields } from '../components/MatchSettingsFields';
import { PlayerGrid } from '../components/PlayerGrid';
import { ONE_DEVICE_QUESTION_COUNTS } from '../multiplayer.constants';
import { multiplayerMessages } from '../multiplayer.messages';
import { AddEntrantSheet } from './AddEntrantSheet';
import { oneDeviceMessages as messages } from './one-device.messages';
import { MIN_PLAYER_COUNT } from './one-device.rules';
import { useOneDeviceSetup } from './useOneDeviceSetup';

export function OneDeviceSetupScreen(): ReactElement {
  const model = useOneDeviceSetup();
  const [isAdding, setIsAdding] = useState(false);
  const confirmation = useLeaveConfirmation(model.entrants.some(({ isProfile }) => !isProfile));
  const players = model.entrants.map((entrant) => ({ ...entrant, isAway: false }));
  return (
    <>
      <Screen
        width="page"
        header={<ScreenHeader title={multiplayerMessages.modes.oneDevice.title} />}
        footer={
          <Button
            label={model.canStart ? multiplayerMessages.start : messages.needPlayers(MIN_PLAYER_COUNT)}
            isDisabled={!model.canStart}
            onPress={() => confirmation.leaveWithoutAsking(model.onStart)}
          />
        }
      >
        <Columns
          isLandscapeOnly
          leading={<PlayerGrid players={players} onRemove={model.onRemove} onAdd={() => setIsAdding(true)} />}
        >
          <MatchSettingsFields
            settings={model.settings}
            countLabel={messages.questionsEach}
            countRange={ONE_DEVICE_QUESTION_COUNTS}
            onChange={model.onChangeSettings}
          />
        </Columns>
      </Screen>
      {isAdding && <AddEntrantSheet model={model} onClose={() => setIsAdding(false)} />}
      <LeaveDialog confirmation={confirmation} {...messages.discard} />
    </>
  );
}

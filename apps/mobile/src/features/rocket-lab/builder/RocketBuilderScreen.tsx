import { Button, Chip, Text, useLayout } from '@orbitling/ui';
import { RocketLaunchIcon } from 'phosphor-react-native/src/icons/RocketLaunch';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { useState, type ReactElement } from 'react';
import { SceneScreen } from '../../../components/scene/SceneScreen';
import type { ScreenProps } from '../../../platform/navigation.types';
import { usePreferences } from '../../settings/usePreferences';
import { getMission } from '../mission.rules';
import type { Mission } from '../mission.types';
import { formatGoal } from '../rocket-lab.messages';
import { builderMessages as messages } from './builder.messages';
import { BriefingSheet } from './components/BriefingSheet';
import { DesignControls } from './components/DesignControls';
import { DesignGauges } from './components/DesignGauges';
import { HangarScene } from './components/HangarScene';
import { StarPayloads } from './components/StarPayloads';
import { useBuilder } from './useBuilder';

function Builder({ mission }: { mission: Mission }): ReactElement {
  const { unitSystem } = usePreferences();
  const { isStacked, isWide } = useLayout();
  const builder = useBuilder(mission);
  const { design, liveDesign, options } = builder;
  const [isBriefingOpen, setIsBriefingOpen] = useState(builder.isFirstVisit);
  const appearance = { stageCount: design.stageCount, cargoId: design.cargoId, paintId: options.paintId };
  return (
    <>
      <SceneScreen
        renderScene={(size) => <HangarScene size={size} appearance={appearance} liveDesign={liveDesign} />}
        actions={
          <Chip
            icon={TrophyIcon}
            label={isStacked ? messages.goal : formatGoal(mission.goal, unitSystem)}
            onPress={() => setIsBriefingOpen(true)}
          />
        }
        controls={<DesignGauges mission={mission} design={design} liveDesign={liveDesign} />}
        panelHeightFraction={0.5}
        panelFooter={<Button label={messages.launch} icon={RocketLaunchIcon} onPress={builder.onLaunch} />}
        isFooterAlwaysPinned
      >
        {isWide && (
          <Text variant="title" role="heading">
            {mission.title}
          </Text>
        )}
        <DesignControls builder={builder} />
        <StarPayloads mission={mission} />
      </SceneScreen>
      {isBriefingOpen && <BriefingSheet mission={mission} onClose={() => setIsBriefingOpen(false)} />}
    </>
  );
}

export function RocketBuilderScreen({ route }: ScreenProps<'RocketBuilder'>): ReactElement {
  const { missionId } = route.params;
  return <Builder key={missionId} mission={getMission(missionId)} />;
}

import { Button, radii, Sheet, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../../components/common.messages';
import { Illustration } from '../../../../components/Illustration';
import { PanelHeading } from '../../../../components/scene/PanelHeading';
import { useReadAloud } from '../../../read-aloud/useReadAloud';
import { usePreferences } from '../../../settings/usePreferences';
import { getMissionAsset } from '../../mission.rules';
import type { Mission } from '../../mission.types';
import { formatGoal } from '../../rocket-lab.messages';
import { builderMessages as messages } from '../builder.messages';
import { StarPayloads } from './StarPayloads';

export function BriefingSheet({ mission, onClose }: { mission: Mission; onClose: () => void }): ReactElement {
  const { title, briefing, goal } = mission;
  const { unitSystem } = usePreferences();
  const readAloud = useReadAloud([title, briefing]);
  return (
    <Sheet
      title={title}
      closeLabel={commonMessages.close}
      onClose={onClose}
      footer={<Button label={messages.startBuilding} onPress={onClose} />}
    >
      <Illustration asset={getMissionAsset(mission)} aspectRatio={1.7} style={styles.picture} />
      <PanelHeading title={formatGoal(goal, unitSystem)} detail={messages.goal} readAloud={readAloud} />
      <Text color="reading">{briefing}</Text>
      <StarPayloads mission={mission} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.card },
});

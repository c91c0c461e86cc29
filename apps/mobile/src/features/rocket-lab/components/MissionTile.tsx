import type { ReactElement } from 'react';
import { PictureTile } from '../../../components/PictureTile';
import { ScoreStars } from '../../../components/ScoreStars';
import { usePreferences } from '../../settings/usePreferences';
import { getMissionAsset } from '../mission.rules';
import type { Mission } from '../mission.types';
import { formatGoal } from '../rocket-lab.messages';

type MissionTileProps = { mission: Mission; starCount: number; onPress: () => void };

export function MissionTile({ mission, starCount, onPress }: MissionTileProps): ReactElement {
  const { unitSystem } = usePreferences();
  return (
    <PictureTile
      asset={getMissionAsset(mission)}
      title={mission.title}
      detail={formatGoal(mission.goal, unitSystem)}
      badge={starCount > 0 && <ScoreStars starCount={starCount} size={16} />}
      onPress={onPress}
    />
  );
}

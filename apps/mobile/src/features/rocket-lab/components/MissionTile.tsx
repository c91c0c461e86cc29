import { colors, radii, spacing } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.tile}>
      <PictureTile
        asset={getMissionAsset(mission)}
        title={mission.title}
        detail={formatGoal(mission.goal, unitSystem)}
        onPress={onPress}
      />
      {starCount > 0 && (
        <View style={styles.stars}>
          <ScoreStars starCount={starCount} size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  stars: {
    position: 'absolute',
    top: spacing.x2,
    left: spacing.x2,
    paddingHorizontal: spacing.x2,
    paddingVertical: spacing.x1,
    borderRadius: radii.pill,
    backgroundColor: colors.background.label,
    pointerEvents: 'none',
  },
});

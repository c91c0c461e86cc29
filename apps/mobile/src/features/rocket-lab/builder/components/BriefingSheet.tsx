import { Button, colors, Grid, radii, Sheet, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../../components/common.messages';
import { Illustration } from '../../../../components/Illustration';
import { PanelHeading } from '../../../../components/scene/PanelHeading';
import { ScoreStars } from '../../../../components/ScoreStars';
import { useReadAloud } from '../../../read-aloud/useReadAloud';
import { formatMass } from '../../../settings/units.rules';
import { usePreferences } from '../../../settings/usePreferences';
import { getMissionAsset } from '../../mission.rules';
import type { Mission } from '../../mission.types';
import { formatGoal } from '../../rocket-lab.messages';
import { builderMessages as messages } from '../builder.messages';

export function BriefingSheet({ mission, onClose }: { mission: Mission; onClose: () => void }): ReactElement {
  const { title, briefing, goal, starPayloadsKg } = mission;
  const { unitSystem } = usePreferences();
  const { isLargeText } = useLayout();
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
      {starPayloadsKg.length > 0 && (
        <Text variant="captionStrong" color="muted">
          {messages.starsHeading}
        </Text>
      )}
      <Grid columnCount={isLargeText ? 1 : 3} gap="x2">
        {starPayloadsKg.map((payloadKg, index) => (
          <Stack key={payloadKg} accessible gap="x1" align="center" style={styles.star}>
            <ScoreStars starCount={index + 1} size={16} />
            <Text variant="captionStrong">{formatMass(payloadKg, unitSystem)}</Text>
          </Stack>
        ))}
      </Grid>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.card },
  star: { paddingVertical: spacing.x3, borderRadius: radii.button, backgroundColor: colors.background.raised },
});

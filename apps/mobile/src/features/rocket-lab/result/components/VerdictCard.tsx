import { Card, colors, MediaRow, Text, useLayout } from '@orbitling/ui';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { ScoreStars } from '../../../../components/ScoreStars';
import { usePreferences } from '../../../settings/usePreferences';
import { countStars } from '../../mission.rules';
import { formatGoal } from '../../rocket-lab.messages';
import { formatReason, resultMessages as messages } from '../result.messages';
import type { FlightResult } from '../result.types';
import { PathPicture } from './PathPicture';

const VERDICT_COLORS = { won: 'success', undershot: 'streak', overshot: 'streak', 'no-goal': 'default' } as const;

export function VerdictCard({ result }: { result: FlightResult }): ReactElement {
  const { mission, design, verdict } = result;
  const { unitSystem } = usePreferences();
  const { isStacked } = useLayout();
  const verdictIcon = (
    <>
      {verdict === 'won' && <ScoreStars starCount={countStars(mission, design.payloadKg)} size={22} />}
      {(verdict === 'undershot' || verdict === 'overshot') && (
        <XCircleIcon size={32} weight="fill" color={colors.foreground.streak} />
      )}
    </>
  );
  return (
    <Card media={<PathPicture result={result} />}>
      <MediaRow leading={isStacked && verdictIcon} trailing={!isStacked && verdictIcon}>
        <Text variant="title" color={VERDICT_COLORS[verdict]}>
          {messages.verdicts[verdict]}
        </Text>
        <Text variant="caption" color="muted">
          {messages.goal(formatGoal(mission.goal, unitSystem))}
        </Text>
      </MediaRow>
      <Text color="reading">{formatReason(result)}</Text>
      <Text variant="caption" color="muted">
        {messages.pathNote}
      </Text>
    </Card>
  );
}

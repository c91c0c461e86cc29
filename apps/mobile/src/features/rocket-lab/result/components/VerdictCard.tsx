import { Card, colors, Row, Stack, StatRow, Text } from '@orbitling/ui';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { ScoreStars } from '../../../quiz/components/ScoreStars';
import { usePreferences } from '../../../settings/usePreferences';
import { countStars } from '../../mission.rules';
import { formatFlightSpeed, formatGoal, rocketLabMessages } from '../../rocket-lab.messages';
import { formatApogee, formatReason, resultMessages as messages } from '../result.messages';
import type { FlightResult } from '../result.types';
import { PathPicture } from './PathPicture';

const VERDICT_COLORS = { won: 'success', undershot: 'streak', overshot: 'streak', 'no-goal': 'default' } as const;

export function VerdictCard({ result }: { result: FlightResult }): ReactElement {
  const { mission, design, flight, verdict } = result;
  const { unitSystem } = usePreferences();
  const stats = [
    { value: formatApogee(flight.apogee, unitSystem), label: rocketLabMessages.highest },
    { value: formatFlightSpeed(flight.topSpeed, unitSystem), label: rocketLabMessages.fastest },
  ];
  return (
    <Card media={<PathPicture result={result} />}>
      <Row gap="x2">
        <Stack gap="x0_5" isFlexible>
          <Text variant="title" color={VERDICT_COLORS[verdict]}>
            {messages.verdicts[verdict]}
          </Text>
          <Text variant="caption" color="muted">
            {messages.goal(formatGoal(mission.goal, unitSystem))}
          </Text>
        </Stack>
        {verdict === 'won' && <ScoreStars starCount={countStars(mission, design.payloadKg)} size={26} />}
        {(verdict === 'undershot' || verdict === 'overshot') && (
          <XCircleIcon size={32} weight="fill" color={colors.foreground.streak} />
        )}
      </Row>
      <Text color="reading">{formatReason(result)}</Text>
      {flight.outcome !== 'too-heavy' && <StatRow stats={stats} />}
    </Card>
  );
}

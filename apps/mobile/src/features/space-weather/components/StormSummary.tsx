import { Row, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StoryRow } from '../../../components/scene/StoryRow';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { getStormLevel } from '../kp.rules';
import { spaceWeatherMessages as messages } from '../space-weather.messages';
import { KpGauge } from './KpGauge';

export function StormSummary({ kp, status }: { kp: number; status: ReactNode }): ReactElement {
  const { title, scale, text } = messages.levels[getStormLevel(kp)];
  const readAloud = useReadAloud([messages.title, title, text]);
  const { isLargeText } = useLayout();
  const heading = (
    <Stack gap="x1" isFlexible={!isLargeText}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {scale}
      </Text>
    </Stack>
  );
  return (
    <>
      <Row gap="x2" justify="space-between" isWrapping>
        <Text variant="captionStrong" color="primary">
          {messages.title}
        </Text>
        {status}
      </Row>
      {isLargeText && heading}
      <Row gap="x4" justify="center">
        <KpGauge kp={kp} />
        {!isLargeText && heading}
      </Row>
      <StoryRow readAloud={readAloud}>
        <Text color="reading">{text}</Text>
      </StoryRow>
    </>
  );
}

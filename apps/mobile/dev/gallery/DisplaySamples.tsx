import {
  Callout,
  Card,
  Pill,
  ProgressBar,
  ProgressRing,
  Row,
  SectionTitle,
  Skeleton,
  StateView,
  StatRow,
  Text,
} from '@orbitling/ui';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactElement } from 'react';
import { Mascot } from '../../src/components/Mascot';
import { StateArtwork } from '../../src/components/StateArtwork';

const POSES = ['wave', 'cheer', 'think', 'sleep', 'puzzled', 'read'] as const;
const STATS = [
  { value: '9 Earths', label: 'wide' },
  { value: '29 years', label: 'for one orbit' },
];

export function DisplaySamples(): ReactElement {
  return (
    <>
      <SectionTitle>Display</SectionTitle>
      <Card>
        <Text variant="heading">Card</Text>
        <ProgressBar fraction={0.6} label="Progress bar" />
        <Row isWrapping>
          {[0, 0.5, 1].map((fraction) => (
            <ProgressRing key={fraction} fraction={fraction} />
          ))}
          <Pill icon={FireIcon} iconColor="streak" text="6" />
          <Pill size="small" color="primary" text="+10 XP" />
        </Row>
        <StatRow stats={STATS} />
      </Card>
      <Callout title="Callout" text="A notice inside the content." />
      <Skeleton height={56} />
      <Row isWrapping>
        {POSES.map((pose) => (
          <Mascot key={pose} pose={pose} size={96} />
        ))}
      </Row>
      <StateView
        artwork={<StateArtwork name="offline" />}
        title="State view"
        description="One sentence, then a next step."
      />
    </>
  );
}

import { Stack, Text, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Mascot, type MascotPose } from './Mascot';
import { XpCounter } from './XpCounter';

const MASCOT_HEIGHT_FRACTION = 0.18;
const SHORT_SCREEN_MASCOT_SIZE = 72;

type ResultHeadingProps = { pose: MascotPose; title: string; detail: string; xpEarned?: number };

/** The top of a screen that ends an activity. */
export function ResultHeading({ pose, title, detail, xpEarned = 0 }: ResultHeadingProps): ReactElement {
  const { height, isShort } = useLayout();
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Stack align="center" gap="x2">
      <Mascot pose={pose} size={isShort ? SHORT_SCREEN_MASCOT_SIZE : Math.round(height * MASCOT_HEIGHT_FRACTION)} />
      <Stack align="center" gap="x0_5">
        <Text variant="display" role="heading" align="center">
          {title}
        </Text>
        <Text color="reading" align="center">
          {detail}
        </Text>
      </Stack>
      {xpEarned > 0 && <XpCounter xp={xpEarned} />}
    </Stack>
  );
}

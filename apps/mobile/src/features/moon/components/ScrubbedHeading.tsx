import { AnimatedText, Stack } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { moonMessages as messages, PHASE_MESSAGES } from '../moon.messages';
import type { MoonDay } from '../moon.types';

type ScrubbedHeadingProps = { days: readonly MoonDay[]; dayIndex: SharedValue<number> };

/** Follows the scrubber without a React commit. */
export function ScrubbedHeading({ days, dayIndex }: ScrubbedHeadingProps): ReactElement {
  const titles = days.map(({ name }) => PHASE_MESSAGES[name].title);
  const summaries = days.map(messages.daySummary);
  const title = useDerivedValue(() => titles[dayIndex.get()] ?? '');
  const summary = useDerivedValue(() => summaries[dayIndex.get()] ?? '');
  return (
    <Stack gap="x0_5">
      <AnimatedText text={title} label={messages.shownPhase} variant="title" />
      <AnimatedText text={summary} label={messages.shownDay} variant="caption" color="muted" />
    </Stack>
  );
}

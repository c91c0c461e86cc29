import { AnimatedText, Stack, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { moonMessages as messages, PHASE_MESSAGES } from '../moon.messages';
import type { MoonDay } from '../moon.types';

type ScrubbedHeadingProps = { days: readonly MoonDay[]; dayIndex: SharedValue<number> };

/** Follows the scrubber without a React commit. Its lines cannot wrap, so with large text they are shorter. */
export function ScrubbedHeading({ days, dayIndex }: ScrubbedHeadingProps): ReactElement {
  const { isLargeText } = useLayout();
  const titles = days.map(({ name }) => PHASE_MESSAGES[name].title);
  const summaries = days.map(isLargeText ? messages.illumination : messages.daySummary);
  const title = useDerivedValue(() => titles[dayIndex.get()] ?? '');
  const summary = useDerivedValue(() => summaries[dayIndex.get()] ?? '');
  return (
    <Stack gap="x0_5">
      <AnimatedText text={title} label={messages.shownPhase} variant={isLargeText ? 'heading' : 'title'} />
      <AnimatedText text={summary} label={messages.shownDay} variant="caption" color="muted" />
    </Stack>
  );
}

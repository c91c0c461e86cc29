import { Row, Slider, Stack } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { SliderReadout } from './SliderReadout';

/** The average width of a character of the readout at the default font scale, in points. */
const CHARACTER_WIDTH = 8.2;

type StepScrubberProps = {
  label: string;
  /** One short text for each step. */
  stepLabels: readonly string[];
  /** Follows the thumb on the UI thread. */
  index: SharedValue<number>;
  /** The step that the screen has settled on. */
  settledIndex: number;
  onSlideStart?: () => void;
  onSlideEnd: (index: number) => void;
  /** A control before the slider. */
  leading?: ReactNode;
};

/** A slider through named steps, with the current step's name beside it. */
export function StepScrubber(props: StepScrubberProps): ReactElement {
  const { label, stepLabels, index, settledIndex, onSlideStart, onSlideEnd, leading } = props;
  const stepLabel = useDerivedValue(() => stepLabels[index.get()] ?? '');
  const textWidth = Math.max(...stepLabels.map(({ length }) => length)) * CHARACTER_WIDTH;
  return (
    <Row gap="x2">
      {leading}
      <Stack isFlexible>
        <Slider
          label={label}
          value={index}
          minimum={0}
          maximum={stepLabels.length - 1}
          step={1}
          formatValue={() => stepLabels[settledIndex] ?? ''}
          onSlideStart={onSlideStart}
          onSlideEnd={onSlideEnd}
        />
      </Stack>
      <SliderReadout text={stepLabel} label={label} textWidth={textWidth} />
    </Row>
  );
}

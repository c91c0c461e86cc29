import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { SliderReadout } from '../../../components/scene/SliderReadout';
import { solarSystemMessages as messages } from '../solar-system.messages';
import { formatDay } from '../timeline.rules';

const DATE_TEXT_WIDTH = 86;

export function DateReadout({ day }: { day: SharedValue<number> }): ReactElement {
  const dateText = useDerivedValue(() => formatDay(day.get()));
  return <SliderReadout text={dateText} label={messages.date} textWidth={DATE_TEXT_WIDTH} />;
}

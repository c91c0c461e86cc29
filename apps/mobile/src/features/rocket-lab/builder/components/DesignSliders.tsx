import {
  AnimatedText,
  colors,
  Row,
  Slider,
  spacing,
  Stack,
  Text,
  useLayout,
  type ForegroundColor,
} from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { formatMass } from '../../../settings/units.rules';
import { usePreferences } from '../../../settings/usePreferences';
import { FUEL_PERCENT } from '../../design.constants';
import { formatPercent } from '../../rocket-lab.messages';
import { builderMessages as messages } from '../builder.messages';
import type { BuilderModel } from '../useBuilder';

type LabeledSliderProps = ComponentProps<typeof Slider> & {
  icon: Icon;
  color: ForegroundColor;
  text: DerivedValue<string>;
  /** The width of the longest `text` at the default font scale, in points. */
  textWidth: number;
};

function LabeledSlider({ icon: SliderIcon, text, textWidth, ...slider }: LabeledSliderProps): ReactElement {
  const minWidth = textWidth * useLayout().fontScale;
  return (
    <View style={styles.slider}>
      <Row aria-hidden gap="x2" isWrapping style={styles.heading}>
        <SliderIcon size={20} weight="fill" color={colors.foreground[slider.color]} />
        <Text variant="bodyStrong">{slider.label}</Text>
        <Stack isFlexible style={{ minWidth }}>
          <AnimatedText text={text} label={slider.label} color={slider.color} align="right" />
        </Stack>
      </Row>
      <Slider {...slider} />
    </View>
  );
}

export function DesignSliders({ builder }: { builder: BuilderModel }): ReactElement {
  const { design, liveDesign, payloadStepsKg, onChangeDesign } = builder;
  const { unitSystem } = usePreferences();
  const fuelText = useDerivedValue(() => formatPercent(liveDesign.get().fuelPercent));
  const payloadText = useDerivedValue(() => formatMass(liveDesign.get().payloadKg, unitSystem));

  function getPayloadKg(index: number): number {
    return payloadStepsKg[index] ?? design.payloadKg;
  }

  return (
    <>
      <LabeledSlider
        label={messages.fuel}
        icon={FireIcon}
        color="primary"
        text={fuelText}
        textWidth={50}
        value={builder.fuelPercent}
        {...FUEL_PERCENT}
        formatValue={formatPercent}
        onSlideEnd={(fuelPercent) => onChangeDesign({ fuelPercent })}
      />
      <LabeledSlider
        label={messages.payload}
        icon={GiftIcon}
        color="information"
        text={payloadText}
        textWidth={96}
        value={builder.payloadIndex}
        minimum={0}
        maximum={payloadStepsKg.length - 1}
        step={1}
        formatValue={(index) => formatMass(getPayloadKg(index), unitSystem)}
        onSlideEnd={(index) => onChangeDesign({ payloadKg: getPayloadKg(index) })}
      />
    </>
  );
}

// A slider's touch target is much taller than its track, so its neighbors move into that space.
const styles = StyleSheet.create({
  slider: { marginBottom: -spacing.x2 },
  heading: { rowGap: 0, marginBottom: -spacing.x1 },
});

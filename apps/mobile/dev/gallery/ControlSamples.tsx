import {
  AnimatedText,
  Button,
  Chip,
  Grid,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  SectionTitle,
  SegmentedControl,
  Slider,
  SwitchRow,
  TextField,
  useLayout,
} from '@orbitling/ui';
import { RocketIcon } from 'phosphor-react-native/src/icons/Rocket';
import { useState, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

const BUTTON_VARIANTS = ['primary', 'secondary', 'text', 'danger'] as const;
const SEGMENTS = [
  { value: true, label: 'On' },
  { value: false, label: 'Off' },
];

export function ControlSamples(): ReactElement {
  const { isLargeText } = useLayout();
  const [isOn, setIsOn] = useState(true);
  const onPress = (): void => setIsOn(!isOn);
  const sliderValue = useSharedValue(40);
  const sliderText = useDerivedValue(() => `${sliderValue.get()}`);
  return (
    <>
      <SectionTitle>Controls</SectionTitle>
      <Grid columnCount={isLargeText ? 1 : 2}>
        {BUTTON_VARIANTS.map((variant) => (
          <Button key={variant} variant={variant} label={variant} onPress={onPress} />
        ))}
        <Button label="disabled" isDisabled onPress={onPress} />
        <Button label="loading" isLoading onPress={onPress} />
        <Button label="medium" size="medium" icon={RocketIcon} onPress={onPress} />
      </Grid>
      <Row isWrapping>
        <IconButton icon={RocketIcon} label="Round" onPress={onPress} />
        <IconButton icon={RocketIcon} label="Primary" isPrimary onPress={onPress} />
        <IconButton icon={RocketIcon} label="Square, disabled" shape="square" isDisabled onPress={onPress} />
        <Chip icon={RocketIcon} label="Action" onPress={onPress} />
        <Chip label="Toggle" isSelected={isOn} onPress={onPress} />
      </Row>
      <SegmentedControl label="Segments" options={SEGMENTS} value={isOn} onChange={setIsOn} />
      <Slider label="Slider" value={sliderValue} minimum={0} maximum={100} step={1} formatValue={String} />
      <AnimatedText label="Slider value" text={sliderText} />
      <TextField label="Text field" placeholder="Placeholder" />
      <TextField label="Invalid text field" defaultValue="Value" error="The cause and the remedy." />
      <ListGroup>
        <ListRow title="Plain row" detail="Detail" />
        <ListRow icon={RocketIcon} title="Pressable row" onPress={onPress} />
        <SwitchRow title="Switch row" isOn={isOn} onChange={setIsOn} />
      </ListGroup>
    </>
  );
}

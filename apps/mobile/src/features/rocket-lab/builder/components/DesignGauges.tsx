import { Row } from '@orbitling/ui';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { createVehicle } from '../../design.rules';
import type { Mission } from '../../mission.types';
import type { Design } from '../../rocket-lab.schema';
import { getThrustToWeightRatio } from '../../simulation/vehicle.rules';
import { builderMessages as messages } from '../builder.messages';
import { getGaugeZone, getSpeedScale, LIFT_SCALE } from '../gauge.rules';
import { useSpeedBudget } from '../useSpeedBudget';
import { Gauge } from './Gauge';

type DesignGaugesProps = { mission: Mission; design: Design; liveDesign: DerivedValue<Design> };

export function DesignGauges({ mission, design, liveDesign }: DesignGaugesProps): ReactElement {
  const speedScale = getSpeedScale(mission);
  const thrustToWeightRatio = useDerivedValue(() => getThrustToWeightRatio(createVehicle(liveDesign.get())));
  const { savedSpeed, liveSpeed } = useSpeedBudget(mission, design, liveDesign);
  return (
    <Row justify="space-between">
      <Gauge
        label={messages.lift}
        description={messages.liftReading(getThrustToWeightRatio(createVehicle(design)))}
        icon={BarbellIcon}
        value={thrustToWeightRatio}
        scale={LIFT_SCALE}
      />
      <Gauge
        label={messages.speed}
        description={messages.speedReadings[getGaugeZone(savedSpeed, speedScale)]}
        icon={LightningIcon}
        value={liveSpeed}
        scale={speedScale}
      />
    </Row>
  );
}

import { Row } from '@orbitling/ui';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { createVehicle } from '../../design.rules';
import type { Mission } from '../../mission.types';
import type { Design } from '../../rocket-lab.schema';
import { getThrustToWeightRatio, getTotalDeltaV } from '../../simulation/vehicle.rules';
import { builderMessages as messages } from '../builder.messages';
import { getGaugeZone, getSpeedScale, LIFT_SCALE } from '../gauge.rules';
import { Gauge } from './Gauge';

type DesignGaugesProps = { mission: Mission; design: Design; liveDesign: DerivedValue<Design> };

export function DesignGauges({ mission, design, liveDesign }: DesignGaugesProps): ReactElement {
  const savedVehicle = createVehicle(design);
  const speedScale = getSpeedScale(mission);
  const thrustToWeightRatio = useDerivedValue(() => getThrustToWeightRatio(createVehicle(liveDesign.get())));
  const deltaV = useDerivedValue(() => getTotalDeltaV(createVehicle(liveDesign.get())));
  return (
    <Row justify="space-between">
      <Gauge
        label={messages.lift}
        description={messages.liftReading(getThrustToWeightRatio(savedVehicle))}
        icon={BarbellIcon}
        value={thrustToWeightRatio}
        scale={LIFT_SCALE}
      />
      <Gauge
        label={messages.speed}
        description={messages.speedReadings[getGaugeZone(getTotalDeltaV(savedVehicle), speedScale)]}
        icon={LightningIcon}
        value={deltaV}
        scale={speedScale}
      />
    </Row>
  );
}

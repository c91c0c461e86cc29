import { ListRow, Pill, Sheet, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { PhaseIcon } from '../../moon/PhaseIcon';
import { meteorShowersMessages as messages } from '../meteor-showers.messages';
import type { ShowerForecast } from '../meteor-showers.types';
import { getActivePeriod } from '../shower-peaks.rules';

type ShowerListSheetProps = {
  forecasts: readonly ShowerForecast[];
  now: Date;
  latitude: number;
  onSelectShower: (showerId: string) => void;
  onClose: () => void;
};

export function ShowerListSheet({
  forecasts,
  now,
  latitude,
  onSelectShower,
  onClose,
}: ShowerListSheetProps): ReactElement {
  function selectShower(showerId: string): void {
    onSelectShower(showerId);
    onClose();
  }

  return (
    <Sheet title={messages.allShowers} closeLabel={commonMessages.close} onClose={onClose}>
      <Text variant="caption" color="muted">
        {messages.listHint}
      </Text>
      <FlushListGroup>
        {forecasts.map((forecast) => (
          <ListRow
            key={forecast.shower.id}
            leading={<PhaseIcon cycleAngle={forecast.moonPhase.cycleAngle} latitude={latitude} size={32} />}
            title={forecast.shower.name}
            detail={messages.listDetail(forecast)}
            trailing={
              getActivePeriod(forecast).start <= now ? (
                <Pill text={messages.activeNow} color="success" size="small" />
              ) : undefined
            }
            onPress={() => selectShower(forecast.shower.id)}
          />
        ))}
      </FlushListGroup>
    </Sheet>
  );
}

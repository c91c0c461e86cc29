import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../platform/navigation.types';
import { getMission } from '../mission.rules';
import type { FlightResult } from '../result/result.types';
import { ResultView } from '../result/ResultView';
import type { Design } from '../rocket-lab.schema';
import { useRocketLab } from '../useRocketLab';
import { FlightView } from './components/FlightView';

export function RocketFlightScreen({ route, navigation }: ScreenProps<'RocketFlight'>): ReactElement {
  const mission = getMission(route.params.missionId);
  const { lab, getDesign, saveDesign, saveResult } = useRocketLab();
  const [result, setResult] = useState<FlightResult | null>(null);

  function showResult(flightResult: FlightResult): void {
    saveResult(flightResult);
    setResult(flightResult);
  }

  function launchDesign(design: Design): void {
    saveDesign(mission, design);
    setResult(null);
  }

  function editDesign(design: Design): void {
    saveDesign(mission, design);
    navigation.popTo('RocketBuilder', { missionId: mission.id });
  }

  if (result) {
    return (
      <ResultView result={result} isStagingManual={lab.isStagingManual} onLaunch={launchDesign} onEdit={editDesign} />
    );
  }
  return <FlightView mission={mission} design={getDesign(mission)} options={lab} onFinish={showResult} />;
}

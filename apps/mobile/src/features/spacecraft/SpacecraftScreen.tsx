import { useState, type ReactElement } from 'react';
import { SceneSwitch } from '../../components/scene/SceneSwitch';
import { ProbeTracker } from './probe-map/ProbeTracker';
import { spacecraftMessages as messages } from './spacecraft.messages';
import { StationTracker } from './station/StationTracker';

const TRACKER_OPTIONS = [
  { value: 'station', label: messages.station },
  { value: 'probes', label: messages.probes },
] as const;

export function SpacecraftScreen(): ReactElement {
  const [tracker, setTracker] = useState<'station' | 'probes'>('station');
  const actions = (
    <SceneSwitch label={messages.trackerChoice} options={TRACKER_OPTIONS} value={tracker} onChange={setTracker} />
  );
  return tracker === 'station' ? <StationTracker actions={actions} /> : <ProbeTracker actions={actions} />;
}

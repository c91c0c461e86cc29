import { Chip } from '@orbitling/ui';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import type { ReactElement, ReactNode } from 'react';
import { SceneScreen } from '../../../components/scene/SceneScreen';
import { ReplayControls, ZoomControls } from './MapControls';
import { probeMapMessages as messages } from './probe-map.messages';
import { ProbeDetails } from './ProbeDetails';
import { ProbeList } from './ProbeList';
import { ProbeScene } from './ProbeScene';
import { useProbeMap } from './useProbeMap';

/** While a probe is selected, a chip that clears the selection replaces `actions`. */
export function ProbeTracker({ actions }: { actions: ReactNode }): ReactElement {
  const map = useProbeMap();
  const { now, journey, replay, zoom, onSelectProbe, onSelectStop, onStepZoom } = map;
  const allProbesChip = <Chip icon={ListBulletsIcon} label={messages.allProbes} onPress={() => onSelectProbe(null)} />;
  const controls = journey ? (
    <ReplayControls key={journey.probe.id} journey={journey} replay={replay} />
  ) : (
    <ZoomControls zoom={zoom} onStepZoom={onStepZoom} />
  );

  return (
    <SceneScreen
      renderScene={(size) => <ProbeScene size={size} map={map} />}
      actions={journey ? allProbesChip : actions}
      controls={controls}
      panelHeightFraction={0.38}
      panelKey={journey?.probe.id}
    >
      {journey ? (
        <ProbeDetails journey={journey} onSelectProbe={onSelectProbe} onSelectStop={onSelectStop} />
      ) : (
        <ProbeList now={now} onSelect={onSelectProbe} />
      )}
    </SceneScreen>
  );
}

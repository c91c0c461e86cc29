import { useLayout } from '@orbitling/ui';
import { useState } from 'react';
import { useGlobeCamera, type GlobeCamera } from '../../../components/scene/useGlobeCamera';
import { useProgress } from '../../progress/useProgress';
import { useRecordDiscovery } from '../../progress/useRecordActivity';
import { MOON_FEATURES, type MoonFeature } from './moon-features.rules';

const FEATURE_ZOOMS = { phone: 2.2, tablet: 1.4 };
const SIDE_LONGITUDES = { near: 0, far: 180 };

type MoonMap = {
  camera: GlobeCamera;
  selectedFeature: MoonFeature | null;
  visitedIds: readonly string[];
  onSelectFeature: (feature: MoonFeature) => void;
  onSelectNext: () => void;
  /** Clears the selection and shows the whole of `side`. */
  onShowSide: (side: keyof typeof SIDE_LONGITUDES) => void;
};

export function useMoonMap(): MoonMap {
  const { isWide } = useLayout();
  const camera = useGlobeCamera();
  const recordDiscovery = useRecordDiscovery('moon-features');
  const visitedIds = useProgress().discoveries['moon-features'] ?? [];
  const [selectedFeature, setSelectedFeature] = useState<MoonFeature | null>(null);

  function onSelectFeature(feature: MoonFeature): void {
    setSelectedFeature(feature);
    camera.moveCamera(feature, isWide ? FEATURE_ZOOMS.tablet : FEATURE_ZOOMS.phone);
    recordDiscovery(feature.id);
  }

  return {
    camera,
    selectedFeature,
    visitedIds,
    onSelectFeature,
    onSelectNext: () => {
      const selectedIndex = MOON_FEATURES.findIndex((feature) => feature === selectedFeature);
      onSelectFeature(MOON_FEATURES[selectedIndex + 1] ?? MOON_FEATURES[0]);
    },
    onShowSide: (side) => {
      setSelectedFeature(null);
      camera.moveCamera({ latitude: 0, longitude: SIDE_LONGITUDES[side] }, 1);
    },
  };
}

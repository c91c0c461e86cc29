import type { ReactElement } from 'react';
import { ObjectTile } from '../../../components/scene/ObjectTile';
import { TileStrip } from '../../../components/scene/TileStrip';
import { listRegionObjects } from '../catalog.rules';
import { useDiscoveredIds } from '../useDiscoveredIds';
import type { RegionObjectsProps } from './RegionObjectList';

export function RegionObjectStrip({ region, onSelectObject }: RegionObjectsProps): ReactElement {
  const discoveredIds = useDiscoveredIds();
  return (
    <TileStrip>
      {listRegionObjects(region).map((object) => (
        <ObjectTile
          key={object.id}
          name={object.name}
          imageAsset={object.imageAsset}
          isVisited={discoveredIds.has(object.id)}
          onPress={() => onSelectObject(object)}
        />
      ))}
    </TileStrip>
  );
}

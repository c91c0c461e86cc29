import { useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { ObjectTile } from '../../../components/scene/ObjectTile';
import { TileStrip } from '../../../components/scene/TileStrip';
import { listRegionObjects } from '../catalog.rules';
import { useDiscoveredIds } from '../useDiscoveredIds';
import type { RegionObjectsProps } from './RegionObjectList';

const MAX_SINGLE_ROW_COUNT = 6;
const SINGLE_ROW_IMAGE_SIZE = 94;

/** An upright tablet shows one row of large pictures, or two even rows of small ones. */
export function RegionObjectStrip({ region, onSelectObject }: RegionObjectsProps): ReactElement {
  const discoveredIds = useDiscoveredIds();
  const { isWide } = useLayout();
  const objects = listRegionObjects(region);
  const isSingleRow = isWide && objects.length <= MAX_SINGLE_ROW_COUNT;
  return (
    <TileStrip columnCount={isSingleRow ? objects.length : Math.ceil(objects.length / 2)}>
      {objects.map((object) => (
        <ObjectTile
          key={object.id}
          name={object.name}
          imageAsset={object.imageAsset}
          imageSize={isSingleRow ? SINGLE_ROW_IMAGE_SIZE : undefined}
          isVisited={discoveredIds.has(object.id)}
          onPress={() => onSelectObject(object)}
        />
      ))}
    </TileStrip>
  );
}

import { ListRow, Pill } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { Illustration } from '../../../components/Illustration';
import { usePreferences } from '../../settings/usePreferences';
import { listRegionObjects } from '../catalog.rules';
import { formatSize } from '../size-text.rules';
import { universeScaleMessages as messages } from '../universe-scale.messages';
import type { Region, ScaleObject } from '../universe-scale.types';
import { useDiscoveredIds } from '../useDiscoveredIds';

export type RegionObjectsProps = { region: Region; onSelectObject: (object: ScaleObject) => void };

export function RegionObjectList({ region, onSelectObject }: RegionObjectsProps): ReactElement {
  const { unitSystem } = usePreferences();
  const discoveredIds = useDiscoveredIds();
  return (
    <FlushListGroup>
      {listRegionObjects(region).map((object) => (
        <ListRow
          key={object.id}
          leading={<Illustration asset={object.imageAsset} size={48} />}
          title={object.name}
          detail={formatSize(object.sizeMeters, unitSystem)}
          trailing={discoveredIds.has(object.id) && <Pill text={messages.found} color="success" size="small" />}
          onPress={() => onSelectObject(object)}
        />
      ))}
    </FlushListGroup>
  );
}

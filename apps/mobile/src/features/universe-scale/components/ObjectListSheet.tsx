import { Button, ListRow, Sheet } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { Illustration } from '../../../components/Illustration';
import { listRegionObjects, REGIONS } from '../catalog.rules';
import { universeScaleMessages as messages } from '../universe-scale.messages';
import type { Region, ScaleObject } from '../universe-scale.types';
import { useDiscoveredIds } from '../useDiscoveredIds';
import { RegionObjectList } from './RegionObjectList';

function RegionList({ onSelectRegion }: { onSelectRegion: (region: Region) => void }): ReactElement {
  const discoveredIds = useDiscoveredIds();
  return (
    <FlushListGroup>
      {REGIONS.map((region) => {
        const objects = listRegionObjects(region);
        return (
          <ListRow
            key={region.title}
            leading={<Illustration asset={region.imageAsset} size={48} />}
            title={region.title}
            detail={messages.foundCount(objects.filter(({ id }) => discoveredIds.has(id)).length, objects.length)}
            onPress={() => onSelectRegion(region)}
          />
        );
      })}
    </FlushListGroup>
  );
}

type ObjectListSheetProps = { onSelectObject: (object: ScaleObject) => void; onClose: () => void };

/** The scene's list alternative: the regions, then the objects of one. */
export function ObjectListSheet({ onSelectObject, onClose }: ObjectListSheetProps): ReactElement {
  const [region, setRegion] = useState<Region>();
  const title = region?.title ?? messages.allSizes;

  function selectObject(object: ScaleObject): void {
    onSelectObject(object);
    onClose();
  }

  return (
    <Sheet
      key={title}
      title={title}
      closeLabel={commonMessages.close}
      onClose={onClose}
      footer={region && <Button label={messages.allSizes} variant="secondary" onPress={() => setRegion(undefined)} />}
    >
      {region ? (
        <RegionObjectList region={region} onSelectObject={selectObject} />
      ) : (
        <RegionList onSelectRegion={setRegion} />
      )}
    </Sheet>
  );
}

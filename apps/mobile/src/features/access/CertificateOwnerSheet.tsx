import { ListRow, Sheet } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { FlushListGroup } from '../../components/FlushListGroup';
import { useRecords } from '../../platform/records/useRecords';
import { Avatar } from '../profiles/Avatar';
import { getDisplayName } from '../profiles/profiles.messages';
import type { Profile } from '../profiles/profiles.schema';
import { readProgress } from '../progress/progress.service';
import { accessMessages as messages } from './access.messages';

type CertificateOwnerSheetProps = { profiles: Profile[]; onSelect: (profileId: string) => void; onClose: () => void };

export function CertificateOwnerSheet({ profiles, onSelect, onClose }: CertificateOwnerSheetProps): ReactElement {
  const records = useRecords();
  return (
    <Sheet title={messages.certificateOwnerTitle} closeLabel={commonMessages.close} onClose={onClose}>
      <FlushListGroup>
        {profiles.map(({ id, name, avatarId }) => (
          <ListRow
            key={id}
            leading={<Avatar avatarId={avatarId} size={48} />}
            title={getDisplayName(name)}
            detail={messages.certificateCount(Object.keys(readProgress(records, id).certificates).length)}
            onPress={() => onSelect(id)}
          />
        ))}
      </FlushListGroup>
    </Sheet>
  );
}

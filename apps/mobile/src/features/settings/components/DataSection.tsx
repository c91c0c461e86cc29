import { ListGroup, ListRow, SectionTitle } from '@orbitling/ui';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { accessMessages } from '../../access/access.messages';
import { settingsMessages as messages } from '../settings.messages';

export function DataSection({ onDelete }: { onDelete: () => void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle>{messages.dataTitle}</SectionTitle>
      <ListGroup>
        <ListRow
          icon={ShieldCheckIcon}
          iconColor="success"
          title={accessMessages.privacy}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon={DownloadSimpleIcon} title={messages.backup} onPress={() => navigation.navigate('Backup')} />
        <ListRow icon={TrashIcon} iconColor="error" title={messages.deleteAll} onPress={onDelete} />
      </ListGroup>
    </>
  );
}

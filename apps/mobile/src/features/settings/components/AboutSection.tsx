import { ListGroup, ListRow, SectionTitle, Text } from '@orbitling/ui';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import { version } from '../../../../package.json';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { accessMessages } from '../../access/access.messages';
import { settingsMessages as messages } from '../settings.messages';
import { ContactRow } from './ContactRow';

export function AboutSection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle>{messages.aboutTitle}</SectionTitle>
      <ListGroup>
        <ListRow
          icon={HeartIcon}
          iconColor="pink"
          title={messages.credits}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          icon={BookOpenTextIcon}
          iconColor="violet"
          title={accessMessages.terms}
          onPress={() => navigation.navigate('Terms')}
        />
        <ContactRow />
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        {messages.version(version)}
      </Text>
    </>
  );
}

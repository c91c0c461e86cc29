import { ListGroup, ListRow, SectionTitle } from '@orbitling/ui';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { useRecordSelector } from '../../../platform/records/useRecords';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { getRemindedProfileIds } from '../../reminders/reminders.service';
import { settingsMessages as messages } from '../settings.messages';

export function LearnersSection(): ReactElement {
  const navigation = useAppNavigation();
  const reminderCount = useRecordSelector(getRemindedProfileIds).length;
  return (
    <>
      <SectionTitle>{messages.learnersTitle}</SectionTitle>
      <ListGroup>
        <ListRow
          icon={UsersThreeIcon}
          iconColor="violet"
          title={messages.manageProfiles}
          onPress={() => navigation.navigate('Profiles', undefined, { pop: true })}
        />
        <ListRow
          icon={GraduationCapIcon}
          iconColor="primary"
          title={messages.learnerProgress}
          onPress={() => navigation.navigate('Classroom')}
        />
        <ListRow
          icon={FireIcon}
          iconColor="streak"
          title={messages.reminders}
          detail={messages.reminderCount(reminderCount)}
          onPress={() => navigation.navigate('Reminders')}
        />
      </ListGroup>
    </>
  );
}

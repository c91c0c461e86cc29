import { ListGroup, ListRow, SectionTitle } from '@orbitling/ui';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { PlanetIcon } from 'phosphor-react-native/src/icons/Planet';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { STORE } from '../../access.constants';
import { paywallMessages as messages } from '../paywall.messages';

export function Benefits(): ReactElement {
  return (
    <>
      <SectionTitle>{messages.benefitsTitle}</SectionTitle>
      <ListGroup>
        <ListRow icon={GraduationCapIcon} iconColor="primary" {...messages.benefits.courses} />
        <ListRow icon={PlanetIcon} iconColor="violet" {...messages.benefits.explore} />
        <ListRow icon={ShieldCheckIcon} iconColor="success" {...messages.benefits.privacy} />
        {STORE.hasFamilySharing && (
          <ListRow icon={UsersThreeIcon} iconColor="pink" {...messages.benefits.familySharing} />
        )}
      </ListGroup>
    </>
  );
}

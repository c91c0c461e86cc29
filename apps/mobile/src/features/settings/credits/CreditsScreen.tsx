import { ListGroup, ListRow, Screen, SectionTitle } from '@orbitling/ui';
import { Fragment, type ReactElement } from 'react';
import { Mascot } from '../../../components/Mascot';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ContactRow } from '../components/ContactRow';
import { Introduction } from '../components/Introduction';
import { settingsMessages } from '../settings.messages';
import { CREDIT_SECTIONS, creditMessages as messages } from './credits.messages';

export function CreditsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title={settingsMessages.credits} />}>
      <Introduction
        artwork={<Mascot pose="wave" size={150} />}
        headline={messages.headline}
        summary={messages.authorship}
      />
      <ListGroup>
        <ContactRow />
      </ListGroup>
      {CREDIT_SECTIONS.map(({ title, credits }) => (
        <Fragment key={title}>
          <SectionTitle>{title}</SectionTitle>
          <ListGroup>
            {credits.map(({ subject, source }) => (
              <ListRow key={subject} title={subject} detail={source} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

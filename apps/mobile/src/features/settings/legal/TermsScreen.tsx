import type { ReactElement } from 'react';
import { Mascot } from '../../../components/Mascot';
import { TERMS_TEXT } from './legal.messages';
import { LegalDocument } from './LegalDocument';

export function TermsScreen(): ReactElement {
  return <LegalDocument text={TERMS_TEXT} artwork={<Mascot pose="read" size={150} />} />;
}

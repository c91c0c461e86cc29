import type { ReactElement } from 'react';
import { StageText } from './StageText';

/** Text up to this many characters fits on one line at the larger font size. */
const MAX_SHORT_TEXT_LENGTH = 18;

/** A heading that contains a player's name. */
export function NameHeading({ text }: { text: string }): ReactElement {
  return (
    <StageText role="heading" variant="name" size={text.length <= MAX_SHORT_TEXT_LENGTH ? 34 : 21} align="center">
      {text}
    </StageText>
  );
}

import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { formatLocalDate } from '../../platform/local-date.rules';
import type { Certificate } from '../progress/progress.types';

/** Drawing units. The ratio lies between those of A4 and Letter, so it fills either. */
export const PAPER = { width: 1100, height: 800 } as const;

export const INK = { text: '#1B1447', name: '#5B35D5', gold: '#86600F', rule: '#D9A93C' } as const;

/** One line of text, centered on (`x`, `y`) and at most `width` wide. */
export type TextLine = { text: string; x: number; y: number; width: number; fontSize: number; color: string };

const NAME_WIDTH = 960;
const MAX_NAME_FONT_SIZE = 124;
/** Upper bounds in em: Latin letters other than m and w, and everything else, emoji included. */
const GRAPHEME_WIDTHS = { narrow: 0.66, wide: 1.3 };

function getNameFontSize(name: string): number {
  const widthEm = [...splitGraphemes(name)].reduce(
    (sum, grapheme) => sum + (/^[a-ln-vx-z ]$/.test(grapheme) ? GRAPHEME_WIDTHS.narrow : GRAPHEME_WIDTHS.wide),
    0,
  );
  return Math.min(MAX_NAME_FONT_SIZE, Math.floor(NAME_WIDTH / widthEm));
}

/** The lines that differ between two certificates of one course. The screen, the image and the print page all draw these. */
export function getRecipientLines({ nameOnCertificate, issuedOn }: Certificate): TextLine[] {
  return [
    {
      text: nameOnCertificate,
      x: PAPER.width / 2,
      y: 316,
      width: NAME_WIDTH,
      fontSize: getNameFontSize(nameOnCertificate),
      color: INK.name,
    },
    { text: formatLocalDate(issuedOn), x: 226, y: 656, width: 320, fontSize: 28, color: INK.text },
  ];
}

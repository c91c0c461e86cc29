import escapeHtml from 'escape-html';
import type { Certificate } from '../progress/progress.types';
import { getRecipientLines, PAPER, type TextLine } from './certificate-layout.rules';

// 247.5 × 180 mm fits inside the margins of both A4 and Letter. The page shrinks if the dialog stays in portrait.
const PAGE_STYLE = `
  @page { size: landscape; margin: 10mm; }
  body { margin: 0; }
  .certificate { display: block; width: 247.5mm; max-width: 100%; margin: 0 auto; break-inside: avoid; }
  .certificate + .certificate { break-before: page; }
  text { font-family: ui-rounded, system-ui, sans-serif; font-weight: 700; text-anchor: middle; dominant-baseline: central; }
`;

function formatLine({ text, x, y, fontSize, color }: TextLine): string {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" fill="${color}">${escapeHtml(text)}</text>`;
}

function formatPage(certificate: Certificate): string {
  const lines = getRecipientLines(certificate).map(formatLine).join('');
  return `<svg class="certificate" viewBox="0 0 ${PAPER.width} ${PAPER.height}"><use href="#${escapeHtml(certificate.courseId)}"/>${lines}</svg>`;
}

/**
 * One page per certificate. `blankImages` maps a course id to the data URI of its certificate without name and date, so
 * that a whole class needs one image per course.
 */
export function createPrintHtml(
  certificates: readonly Certificate[],
  blankImages: ReadonlyMap<string, string>,
): string {
  const images = [...blankImages].map(
    ([courseId, uri]) =>
      `<image id="${escapeHtml(courseId)}" width="${PAPER.width}" height="${PAPER.height}" href="${uri}"/>`,
  );
  return [
    `<!doctype html><html lang="en"><head><meta charset="utf-8"><style>${PAGE_STYLE}</style></head><body>`,
    `<svg width="0" height="0" style="position:absolute"><defs>${images.join('')}</defs></svg>`,
    ...certificates.map(formatPage),
    '</body></html>',
  ].join('');
}

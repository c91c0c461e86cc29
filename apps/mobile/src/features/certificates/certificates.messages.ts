import { getCourse, getRankTitle, RANK_TITLES } from '@orbitling/content';
import { formatXpEarned } from '../../components/common.messages';
import { formatLocalDate } from '../../platform/local-date.rules';
import { EXAM_QUESTION_COUNT } from '../progress/progress.constants';
import type { Certificate } from '../progress/progress.types';

function formatScore(score: number): string {
  return `${score} of ${EXAM_QUESTION_COUNT} correct`;
}

function formatRank(rankIndex: number): string {
  return `${rankIndex + 1} of ${RANK_TITLES.length}`;
}

/** The facts on the paper. Without `certificate`, it has no name and no date. */
function describeCertificate(courseId: string, certificate?: Certificate): string {
  const { title, rankAwarded } = getCourse(courseId);
  const name = certificate?.nameOnCertificate ?? 'You';
  const date = certificate ? ` on ${formatLocalDate(certificate.issuedOn)}` : '';
  const rankTitle = certificate?.rankTitle ?? getRankTitle(rankAwarded);
  return `${name} passed the course ${title}${date} and earned rank ${formatRank(rankAwarded)}: ${rankTitle}.`;
}

export const certificateMessages = {
  listTitle: 'Certificates',
  passed: 'Passed',
  score: formatScore,
  passDetail: (score: number, xpEarned: number): string =>
    `${formatScore(score)}${xpEarned > 0 ? ` · ${formatXpEarned(xpEarned).replace(' ', '\u00A0')}` : ''}`,
  earnedOn: (date: string): string => `Earned on ${date}`,
  academy: 'ORBITLING SPACE ACADEMY',
  heading: 'Certificate of Discovery',
  passedCourse: 'passed the course ',
  earnedRank: 'and earned the rank of ',
  dateCaption: (rankIndex: number): string => `Rank ${formatRank(rankIndex)}`,
  describeCertificate,
  qrCaption: 'Get Orbitling',
  actions: { save: 'Save', print: 'Print', share: 'Share' },
  failures: {
    save: "Saving didn't work. Free up some space and try again.",
    print: "Printing didn't work. Check the printer and try again.",
    share: "Sharing didn't work. Try again.",
  },
  saved: 'Saved to your photos',
  printCancelled: 'Printing canceled',
  deniedTitle: 'Photos are switched off',
  deniedText:
    'To save certificates, a grown-up can let Orbitling add photos in the device settings. It never looks at them.',
  emptyTitle: 'No certificates yet',
  emptyText: 'Pass the final exam of any course to earn one.',
  browseCourses: 'See the courses',
  pendingTitle: 'Your certificate needs a name',
  pendingText: 'Add a name to your profile and it will be ready right away.',
  fixName: 'Add a name',
  pendingDetail: 'Needs a name',
};

import { applySteps, createExam } from '../../../test/support/activity-builders';

const getCertificate = ({ progress }) => progress.certificates['home-in-space'];

test('15 correct answers issue no certificate', () => {
  expect(getCertificate(applySteps(createExam(15)))).toBeUndefined();
});

test('a first pass awards a card, then the rank, then achievements', () => {
  const kinds = applySteps(createExam(16)).rewards.map(({ kind }) => kind);

  expect([...new Set(kinds)]).toEqual(['card', 'rank', 'achievement']);
});

test('a rank never falls', () => {
  expect(applySteps(createExam(16, { courseId: 'deep-space' }), createExam(16)).progress.rankIndex).toBe(10);
});

test("a certificate shows its own course's rank", () => {
  expect(getCertificate(applySteps(createExam(16, { courseId: 'deep-space' }), createExam(16))).rankTitle).toBe(
    'Space Cadet',
  );
});

test('a certificate earned at 08:00 in Sydney has the local date', () => {
  setTimeZone('Australia/Sydney');

  expect(getCertificate(applySteps([createExam(16), '2027-01-09T08:00'])).issuedOn).toBe('2027-01-09');
});

test('a second pass reissues the certificate with the current name and date', () => {
  const result = applySteps(createExam(16), [createExam(17, { learnerName: 'Amelia' }), '2027-02-01T10:00']);

  expect(getCertificate(result)).toMatchObject({ nameOnCertificate: 'Amelia', issuedOn: '2027-02-01' });
});

test('a failed retake leaves the certificate as it was', () => {
  expect(getCertificate(applySteps(createExam(16), [createExam(3), '2027-02-01T10:00'])).issuedOn).toBe('2027-01-08');
});

test('a rename leaves an issued certificate as it was', () => {
  const result = applySteps(createExam(16), { kind: 'rename', id: 'rename', learnerName: 'Amelia' });

  expect(getCertificate(result).nameOnCertificate).toBe('Mia');
});

describe('a pass under an unprintable name', () => {
  const exam = createExam(16, { learnerName: '\u200B\u3164' });

  test('issues no certificate', () => {
    expect(getCertificate(applySteps(exam))).toBeUndefined();
  });

  test('keeps the XP, the rank and the card', () => {
    const { xp, rankIndex, ownedCards } = applySteps(exam).progress;

    expect({ xp, rankIndex, cardCount: Object.keys(ownedCards).length }).toEqual({
      xp: 100,
      rankIndex: 1,
      cardCount: 1,
    });
  });

  test('gets its certificate when the name is fixed', () => {
    expect(
      getCertificate(applySteps(exam, { kind: 'rename', id: 'rename', learnerName: 'Mia' })).nameOnCertificate,
    ).toBe('Mia');
  });
});

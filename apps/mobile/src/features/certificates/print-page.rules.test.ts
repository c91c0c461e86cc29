import { createPrintHtml } from './print-page.rules';

const BLANK_IMAGES = new Map([['the-moon', 'data:image/jpeg;base64,BLANK']]);

const createCertificate = (nameOnCertificate) => ({
  courseId: 'the-moon',
  nameOnCertificate,
  rankTitle: 'Moon Scout',
  issuedOn: '2027-01-09',
});

test('markup in a name is escaped', () => {
  expect(createPrintHtml([createCertificate('<b>A&B</b>')], BLANK_IMAGES)).toContain(
    '>&lt;b&gt;A&amp;B&lt;/b&gt;</text>',
  );
});

test('the date does not shift west of UTC', () => {
  setTimeZone('Pacific/Honolulu');

  expect(createPrintHtml([createCertificate('Mia')], BLANK_IMAGES)).toContain('>9 January 2027<');
});

test('certificates of one course share one image', () => {
  const html = createPrintHtml(['Mia', 'Kenji', 'Zoë'].map(createCertificate), BLANK_IMAGES);

  expect(html.match(/BLANK/g)).toHaveLength(1);
});

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CREDIT_SECTIONS } from './credits.messages';

test('the NOTICE file has every credit of the Credits screen', () => {
  const notice = readFileSync(path.join(__dirname, '../../../../../../NOTICE'), 'utf8').replace(/\s+/g, ' ');
  const sources = CREDIT_SECTIONS.flatMap(({ credits }) => credits.map(({ source }) => source));

  expect(sources.filter((source) => !notice.includes(source))).toEqual([]);
});

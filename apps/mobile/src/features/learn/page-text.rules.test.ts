import { splitPageText } from './page-text.rules';

const TEXT = 'Starlight comes from a star, inside its magnetic field.';

test('the spans add up to the text', () => {
  const spans = splitPageText(TEXT, ['star', 'magnetic field'], TEXT.indexOf('field'));

  expect(spans.map(({ text }) => text).join('')).toBe(TEXT);
});

test('a term is matched as a whole word', () => {
  const spans = splitPageText('A starry sky has a star.', ['star'], null);

  expect(spans.map(({ text }) => text)).toEqual(['A starry sky has a ', 'star', '.']);
});

test('the spoken word is marked without its punctuation', () => {
  const spans = splitPageText(TEXT, [], TEXT.indexOf('star,'));

  expect(spans.filter(({ isSpoken }) => isSpoken).map(({ text }) => text)).toEqual(['star']);
});

test('a spoken word inside a term stays part of the term', () => {
  expect(splitPageText(TEXT, ['magnetic field'], TEXT.indexOf('field'))).toContainEqual({
    text: 'field',
    term: 'magnetic field',
    isSpoken: true,
  });
});

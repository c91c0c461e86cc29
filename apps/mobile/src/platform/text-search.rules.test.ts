import { matchesQuery } from './text-search.rules';

test.each(['sao paulo', ' SÃO ', 'paulo, sao', 'saopaulo', ''])('"%s" finds São Paulo', (query) => {
  expect(matchesQuery('São Paulo', query)).toBe(true);
});

test('every word of the query has to occur', () => {
  expect(matchesQuery('São Paulo', 'sao tome')).toBe(false);
});

import { mapInBatches } from './map-in-batches';

const NUMBERS = Array.from({ length: 25 }, (_, index) => index);

test('the results keep the order of the items', async () => {
  expect(await mapInBatches(NUMBERS, (number) => -number)).toEqual(NUMBERS.map((number) => -number));
});

test('a timer that starts in the first batch fires before the second', async () => {
  const events = [];

  await mapInBatches(NUMBERS, (number) => {
    if (number === 0) setTimeout(() => events.push('timer'), 0);
    events.push(number);
  });

  expect(events.indexOf('timer')).toBe(10);
});

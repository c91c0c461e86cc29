import type { SizeReference } from './asteroids.types';

function defineReference(imageName: string, name: string, sizeMeters: number): SizeReference {
  return { name, sizeMeters, imageAsset: `size-references/${imageName}` };
}

export const SCHOOL_BUS = defineReference('school-bus', 'a school bus', 12);

export const SIZE_REFERENCES = [
  defineReference('child', 'a child', 1.3),
  defineReference('car', 'a car', 4.5),
  SCHOOL_BUS,
  defineReference('blue-whale', 'a blue whale', 27),
  defineReference('airliner', 'a big airplane', 60),
  defineReference('soccer-field', 'a soccer field', 105),
  defineReference('great-pyramid', 'the Great Pyramid', 230),
  defineReference('eiffel-tower', 'the Eiffel Tower', 330),
  defineReference('burj-khalifa', 'the Burj Khalifa skyscraper', 828),
  defineReference('golden-gate-bridge', 'the Golden Gate Bridge', 2737),
  defineReference('mount-everest', 'Mount Everest', 8849),
];

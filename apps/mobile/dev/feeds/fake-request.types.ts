import type { FakeOptions } from '../options';

export type FakeRequest = { url: string; now: Date; options: FakeOptions };

import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';
import { settingsSchema } from '../../src/features/settings/settings.repository';
import { optionsSchema } from '../options';

const launchSchema = z.object({
  scenario: z.string().optional(),
  date: z
    .string()
    .transform((text) => parseISO(text))
    .pipe(z.date())
    .optional(),
  seed: z.string().optional(),
  textSize: settingsSchema.shape.textSize.optional(),
  device: z.string().default('main'),
  route: z.string().optional(),
  params: z
    .string()
    .transform((text): object => JSON.parse(text))
    .optional(),
  view: z.enum(['app', 'menu', 'gallery', 'crash']).default('app'),
  options: optionsSchema,
});

export type LaunchParameters = z.infer<typeof launchSchema>;

/** Applied once and then removed from the address, so that a reload keeps the data and starts the app normally. */
const ONE_TIME_PARAMETERS = ['scenario', 'seed', 'textSize', 'route', 'params', 'view'];

/** `null` removes the parameter. */
export function setUrlParameter(name: string, value: string | null): void {
  const url = new URL(location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  history.replaceState(null, '', url);
}

export function consumeLaunchParameters(): LaunchParameters {
  const parameters = Object.fromEntries(new URLSearchParams(location.search));
  for (const name of ONE_TIME_PARAMETERS) setUrlParameter(name, null);
  return launchSchema.parse({ ...parameters, options: parameters });
}

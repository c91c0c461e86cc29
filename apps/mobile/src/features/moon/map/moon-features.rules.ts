import { z } from 'zod/v3';
import { toGlobeVector } from '../../../components/scene/globe-projection.rules';
import { getDotProduct } from '../../../platform/vector.rules';
import features from './data/features.json';

export const FEATURE_KINDS = ['sea', 'crater', 'landing-site'] as const;

const featureSchema = z.object({
  id: z.string(),
  kind: z.enum(FEATURE_KINDS),
  name: z.string(),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  detail: z.string(),
  story: z.string(),
});

export type MoonFeature = z.infer<typeof featureSchema>;
export type FeatureKind = MoonFeature['kind'];

export const MOON_FEATURES = z.array(featureSchema).nonempty().parse(features);

export function getFeaturesOfKind(kind: FeatureKind): MoonFeature[] {
  return MOON_FEATURES.filter((feature) => feature.kind === kind);
}

/** The `count` other features nearest to `origin`, nearest first. */
export function getNearbyFeatures(origin: MoonFeature, count: number): MoonFeature[] {
  const getProximity = (feature: MoonFeature): number => getDotProduct(toGlobeVector(feature), toGlobeVector(origin));
  return MOON_FEATURES.filter((feature) => feature !== origin)
    .sort((first, second) => getProximity(second) - getProximity(first))
    .slice(0, count);
}

import type { ForegroundColor } from '@orbitling/ui';
import type { FeatureKind } from './moon-features.rules';

export const KIND_APPEARANCES: Record<FeatureKind, { color: ForegroundColor; imageAsset: string; lessonId: string }> = {
  sea: { color: 'information', imageAsset: 'real-views/sea-of-crises', lessonId: 'meet-the-moon' },
  crater: { color: 'pink', imageAsset: 'real-views/copernicus-crater', lessonId: 'meet-the-moon' },
  'landing-site': { color: 'primary', imageAsset: 'apollo-to-artemis/first-steps', lessonId: 'apollo-to-artemis' },
};

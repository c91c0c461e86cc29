import type { Progress } from '../progress/progress.types';
import type { ExploreModule } from './explore.constants';
import { DISCOVERY_SUMMARIES } from './explore.messages';

/** What the learner has found in the module, or its invitation until there is something. */
export function getModuleDetail({ route, detail }: ExploreModule, discoveries: Progress['discoveries']): string {
  const summary = DISCOVERY_SUMMARIES[route];
  const itemCount = summary && discoveries[summary.topic]?.length;
  return itemCount ? summary.formatText(itemCount) : detail;
}

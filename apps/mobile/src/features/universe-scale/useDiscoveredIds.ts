import { useProgress } from '../progress/useProgress';

/** The ids of the objects that the active profile has opened. */
export function useDiscoveredIds(): ReadonlySet<string> {
  return new Set(useProgress().discoveries['universe-objects']);
}

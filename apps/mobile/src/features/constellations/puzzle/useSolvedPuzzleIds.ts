import { useProgress } from '../../progress/useProgress';

export function useSolvedPuzzleIds(): string[] {
  return useProgress().discoveries['constellations-traced'] ?? [];
}

import { useEffect, useState } from 'react';
import type { World } from './surface-walk.types';
import { loadWorldAssets, type WorldAssets } from './world-assets.service';

type WorldAssetsState = { assets: WorldAssets | null; hasFailed: boolean; onRetry: () => void };

export function useWorldAssets(world: World): WorldAssetsState {
  const [assets, setAssets] = useState<WorldAssets | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) loadWorldAssets(world).then(setAssets, () => setHasFailed(true));
  }, [hasFailed, world]);

  return { assets, hasFailed, onRetry: () => setHasFailed(false) };
}

import { Grid, Screen, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { PictureTile } from '../../components/PictureTile';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTileColumnCount } from '../../components/useTileColumnCount';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useProgress } from '../progress/useProgress';
import { FeaturedTile } from './components/FeaturedTile';
import { FEATURED_MODULE, GRID_MODULES } from './explore.constants';
import { exploreMessages as messages } from './explore.messages';
import { getModuleDetail } from './explore.rules';

export function ExploreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { discoveries } = useProgress();
  const { isLandscape, isLargeText } = useLayout();
  const columnCount = useTileColumnCount();
  const hasFeaturedTile = !isLandscape && !isLargeText;
  const gridModules = hasFeaturedTile ? GRID_MODULES : [FEATURED_MODULE, ...GRID_MODULES];
  return (
    <Screen width="page" header={<ScreenHeader kind="tab" title={messages.title} />}>
      {hasFeaturedTile && (
        <FeaturedTile module={FEATURED_MODULE} onPress={() => navigation.navigate(FEATURED_MODULE.route)} />
      )}
      <Grid columnCount={columnCount}>
        {gridModules.map((module) => (
          <PictureTile
            key={module.route}
            asset={module.imageAsset}
            title={module.title}
            detail={getModuleDetail(module, discoveries)}
            onPress={() => navigation.navigate(module.route)}
          />
        ))}
      </Grid>
    </Screen>
  );
}

import { Grid, Screen, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { PictureTile } from '../../components/PictureTile';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTileColumnCount } from '../../components/useTileColumnCount';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { FeaturedTile } from './components/FeaturedTile';
import { FEATURED_MODULE, GRID_MODULES } from './explore.constants';
import { exploreMessages as messages } from './explore.messages';

export function ExploreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isLandscape } = useLayout();
  const columnCount = useTileColumnCount();
  const gridModules = isLandscape ? [FEATURED_MODULE, ...GRID_MODULES] : GRID_MODULES;
  return (
    <Screen width="page" header={<ScreenHeader kind="tab" title={messages.title} />}>
      {!isLandscape && (
        <FeaturedTile module={FEATURED_MODULE} onPress={() => navigation.navigate(FEATURED_MODULE.route)} />
      )}
      <Grid columnCount={columnCount}>
        {gridModules.map(({ route, imageAsset, title, detail }) => (
          <PictureTile
            key={route}
            asset={imageAsset}
            title={title}
            detail={detail}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Grid>
    </Screen>
  );
}

import { Grid, ListGroup, Screen, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { LessonLink } from '../../components/LessonLink';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTileColumnCount } from '../../components/useTileColumnCount';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { JupiterCard } from './components/JupiterCard';
import { WorldTile } from './components/WorldTile';
import { surfaceWalkMessages as messages } from './surface-walk.messages';
import { WORLDS } from './worlds.constants';

export function WorldsScreen(): ReactElement {
  const navigation = useAppNavigation();
  // Two rows of small tiles would leave half of an upright tablet empty.
  const maxColumnCount = useLayout().isLandscape ? 4 : 2;
  const columnCount = Math.min(useTileColumnCount(), maxColumnCount);
  return (
    <Screen width="page" header={<ScreenHeader title={messages.title} />}>
      <Text color="reading">{messages.introduction}</Text>
      <Grid columnCount={columnCount}>
        {WORLDS.map((world) => (
          <WorldTile
            key={world.id}
            world={world}
            onPress={() => navigation.navigate('SurfaceWalk', { worldId: world.id })}
          />
        ))}
      </Grid>
      <Columns leading={<JupiterCard />}>
        <ListGroup>
          <LessonLink lessonId="jupiter" />
          <LessonLink lessonId="rovers-and-landers" />
        </ListGroup>
      </Columns>
    </Screen>
  );
}

import { IconButton, Pill, Row, Stack, useLayout } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SceneScreen } from '../../components/scene/SceneScreen';
import type { ScreenProps } from '../../platform/navigation.types';
import { Compass } from './components/Compass';
import { GuideSheet } from './components/GuideSheet';
import { JumpButton } from './components/JumpButton';
import { JumpComparison } from './components/JumpComparison';
import { KeyboardControls } from './components/KeyboardControls';
import { LoadFailure } from './components/LoadFailure';
import { LoadingWorld } from './components/LoadingWorld';
import { LookArea } from './components/LookArea';
import { ObjectSheet } from './components/ObjectSheet';
import { SkyOverlay } from './components/SkyOverlay';
import { WalkHint } from './components/WalkHint';
import { WalkPad } from './components/WalkPad';
import { WorldBadge } from './components/WorldBadge';
import { WorldScene } from './scene/WorldScene';
import { surfaceWalkMessages as messages } from './surface-walk.messages';
import type { World } from './surface-walk.types';
import { useSurfaceWalk } from './useSurfaceWalk';
import { useWorldAssets } from './useWorldAssets';
import type { WorldAssets } from './world-assets.service';
import { getWorld } from './worlds.constants';

function Walk({ world, assets }: { world: World; assets: WorldAssets }): ReactElement {
  const walk = useSurfaceWalk(world, assets.terrain);
  const { walker, padInput, pressedKeys, target, sheet, jumpCount } = walk;
  // With large text on a phone the compass needs a whole row, and a note above the pad would hide the terrain.
  const hasSkyOverlay = useLayout().isStacked;

  const badge = <WorldBadge world={world} />;
  const compass = target ? (
    <Compass walker={walker} target={target} onPress={walk.onGuidedStep} />
  ) : (
    <Pill icon={CheckCircleIcon} iconColor="success" text={messages.allFound} />
  );
  const note = jumpCount > 0 ? <JumpComparison key={jumpCount} world={world} /> : <WalkHint walker={walker} />;
  const actions = (
    <>
      {hasSkyOverlay ? badge : compass}
      <IconButton icon={ListBulletsIcon} label={messages.guide} onPress={walk.onOpenGuide} />
    </>
  );
  const controls = (
    <>
      {!hasSkyOverlay && note}
      <Row align="flex-end" justify="space-between" style={styles.controls}>
        <WalkPad padInput={padInput} pressedKeys={pressedKeys} />
        <Stack align="flex-end" style={styles.controls}>
          {!hasSkyOverlay && badge}
          <JumpButton onJump={walk.onJump} />
        </Stack>
      </Row>
    </>
  );

  return (
    <>
      <SceneScreen
        actions={actions}
        controls={controls}
        renderScene={(size) => (
          <>
            <LookArea size={size} walker={walker} pressedKeys={pressedKeys}>
              <WorldScene {...size} world={world} walker={walker} assets={assets} target={target} />
            </LookArea>
            {hasSkyOverlay && (
              <SkyOverlay>
                {compass}
                {note}
              </SkyOverlay>
            )}
          </>
        )}
      />
      {walk.isRunning && <KeyboardControls pressedKeys={pressedKeys} onJump={walk.onJump} />}
      {sheet?.kind === 'guide' && (
        <GuideSheet world={world} target={target} onSelectObject={walk.onSelectObject} onClose={walk.onCloseSheet} />
      )}
      {sheet?.kind === 'object' && <ObjectSheet world={world} object={sheet.object} onClose={walk.onCloseSheet} />}
    </>
  );
}

function WorldLoader({ world }: { world: World }): ReactElement {
  const { assets, hasFailed, onRetry } = useWorldAssets(world);
  if (hasFailed) return <LoadFailure world={world} onRetry={onRetry} />;
  return assets ? <Walk world={world} assets={assets} /> : <LoadingWorld world={world} />;
}

export function SurfaceWalkScreen({ route, navigation }: ScreenProps<'SurfaceWalk'>): ReactElement {
  const { worldId } = route.params;

  // The iOS back swipe would take over a drag to the right, on the scene or on the pad.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return <WorldLoader key={worldId} world={getWorld(worldId)} />;
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
});

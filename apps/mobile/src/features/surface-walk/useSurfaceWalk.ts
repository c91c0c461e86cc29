import { useAnnouncement, useFeedback } from '@orbitling/ui';
import { useEffect, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsScreenActive } from '../../platform/useIsScreenActive';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { formatLength } from '../settings/units.rules';
import { usePreferences } from '../settings/usePreferences';
import { findReachedObject, getGroundDistance, takeGuidedStep } from './compass.rules';
import { surfaceWalkMessages as messages } from './surface-walk.messages';
import type { SurfaceObject, Terrain, World } from './surface-walk.types';
import { useJump, type Jump } from './useJump';
import { useWalker, type WalkerValues } from './useWalker';
import { useWalkProgress } from './useWalkProgress';

type WalkSheet = { kind: 'guide' } | { kind: 'object'; object: SurfaceObject };

type SurfaceWalk = WalkerValues &
  Jump & {
    /** False while a sheet is open, the screen is not focused or the app is in the background. */
    isRunning: boolean;
    /** Where the compass points. Undefined once everything is found. */
    target: SurfaceObject | undefined;
    sheet: WalkSheet | null;
    onGuidedStep: () => void;
    onOpenGuide: () => void;
    onCloseSheet: () => void;
    /** Opens the fact of a found object, or points the compass at a missing one. */
    onSelectObject: (object: SurfaceObject) => void;
  };

export function useSurfaceWalk(world: World, terrain: Terrain): SurfaceWalk {
  const playFeedback = useFeedback();
  const recordWorld = useRecordDiscovery('worlds-walked');
  const recordObject = useRecordDiscovery('surface-objects');
  const { unitSystem } = usePreferences();
  const { isFound } = useWalkProgress();
  const [sheet, setSheet] = useState<WalkSheet | null>(null);
  const [targetId, setTargetId] = useState<string | null>(null);
  const [stepReport, setStepReport] = useState<string | null>(null);
  const isRunning = useIsScreenActive() && sheet === null;
  const walkerValues = useWalker(terrain, isRunning);
  const { walker } = walkerValues;
  const jump = useJump(walker, world.gravity);
  const missingObjects = world.objects.filter((object) => !isFound(object));
  const target = missingObjects.find(({ id }) => id === targetId) ?? missingObjects[0];

  function collectObject(object: SurfaceObject): void {
    playFeedback(missingObjects.length === 1 ? 'complete' : 'reward');
    recordObject(object.id);
    setSheet({ kind: 'object', object });
  }

  function onGuidedStep(): void {
    if (!target) return;
    const next = takeGuidedStep(walker.get(), target, terrain);
    walker.set(next);
    setStepReport(messages.distanceAhead(target.name, formatLength(getGroundDistance(next, target), unitSystem)));
  }

  function onSelectObject(object: SurfaceObject): void {
    setSheet(isFound(object) ? { kind: 'object', object } : null);
    if (!isFound(object)) setTargetId(object.id);
  }

  useEffect(() => recordWorld(world.id), [recordWorld, world.id]);
  useReadAloud([world.name, world.tagline]);
  useAnnouncement(stepReport);
  useAnimatedReaction(
    () => findReachedObject(walker.get(), missingObjects),
    (object, previousObject) => {
      if (object && object.id !== previousObject?.id) scheduleOnRN(collectObject, object);
    },
  );

  return {
    ...walkerValues,
    ...jump,
    isRunning,
    target,
    sheet,
    onGuidedStep,
    onSelectObject,
    onOpenGuide: () => setSheet({ kind: 'guide' }),
    onCloseSheet: () => setSheet(null),
  };
}

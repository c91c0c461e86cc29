import { useAnnouncement, useFeedback, useIsReducedMotion, type FeedbackKind } from '@orbitling/ui';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { judgeFlight, planMission } from '../mission.rules';
import type { Mission } from '../mission.types';
import type { FlightResult } from '../result/result.types';
import type { Design, RocketLabOptions } from '../rocket-lab.schema';
import { simulateFlight } from '../simulation/simulation.rules';
import type { Flight, FlightPlan } from '../simulation/simulation.types';
import { COUNTDOWN_DIGITS, CUE_CAPTIONS } from './flight.messages';
import { createTimeline } from './timeline.rules';
import type { Cue, CueKind } from './timeline.types';
import { usePlayback, type Playback } from './usePlayback';

/** Flight seconds after which the autopilot drops an empty stage that the player has not. */
const MANUAL_SEPARATION_TIMEOUT = 20;

const CUE_FEEDBACK: Partial<Record<CueKind, FeedbackKind>> = {
  three: 'tick',
  two: 'tick',
  one: 'tick',
  ignition: 'launch',
  liftoff: 'launch',
  burnout: 'tick',
  separation: 'impact',
  'booster-landing': 'impact',
  relight: 'launch',
  release: 'select',
};

export type FlightSetup = {
  mission: Mission;
  design: Design;
  options: RocketLabOptions;
  onFinish: (result: FlightResult) => void;
};

export type FlightModel = {
  playback: Playback;
  cueKind: CueKind;
  stageIndex: number;
  /** True while the player has a stage left to drop. */
  hasStageButton: boolean;
  /** False while the previous stage falls away, so that a repeated or late tap does not drop a full one. */
  canDropStage: boolean;
  isTankEmpty: boolean;
  onDropStage: () => void;
  onSkip: () => void;
};

function runPlan(plan: FlightPlan): { plan: FlightPlan; flight: Flight } {
  return { plan, flight: simulateFlight(plan) };
}

function filterCues(cues: readonly Cue[], kind: CueKind): Cue[] {
  return cues.filter((cue) => cue.kind === kind);
}

export function useFlight({ mission, design, options, onFinish }: FlightSetup): FlightModel {
  const { isStagingManual, isStepByStep } = options;
  const playFeedback = useFeedback();
  const isReducedMotion = useIsReducedMotion();
  const isFinished = useRef(false);
  const [{ plan, flight }, setSimulation] = useState(() => {
    const automaticPlan = planMission(mission, design);
    return runPlan(
      isStagingManual ? { ...automaticPlan, separationTimeout: MANUAL_SEPARATION_TIMEOUT } : automaticPlan,
    );
  });
  const playback = usePlayback(
    () => createTimeline(flight, design, isStagingManual),
    design,
    isReducedMotion || isStepByStep,
  );
  const { passedCues } = playback;
  const cueKind = passedCues.at(-1)?.kind ?? 'three';
  const stageIndex = filterCues(passedCues, 'separation').length;
  const isAscending = filterCues(passedCues, 'liftoff').length > 0 && filterCues(passedCues, 'release').length === 0;

  function finishFlight(): void {
    if (isFinished.current) return;
    isFinished.current = true;
    onFinish({ mission, design, flight, verdict: judgeFlight(mission, flight) });
  }

  /** The simulation is deterministic, so the new flight equals the old one up to this moment. */
  function dropStage(): void {
    const { flightTime, sceneSeconds } = playback.frame.get();
    const simulation = runPlan({ ...plan, separationTimes: { ...plan.separationTimes, [stageIndex]: flightTime } });
    const timeline = createTimeline(simulation.flight, design, isStagingManual);
    setSimulation(simulation);
    playback.replaceTimeline(
      timeline,
      filterCues(timeline.cues, 'separation')[stageIndex]?.sceneSeconds ?? sceneSeconds,
    );
  }

  const onCue = useEffectEvent(() => {
    const feedback = CUE_FEEDBACK[cueKind];
    if (feedback) playFeedback(feedback);
    if (cueKind === 'end') finishFlight();
  });
  useEffect(() => onCue(), [passedCues.length]);

  const callout = COUNTDOWN_DIGITS[cueKind] ?? CUE_CAPTIONS[cueKind];
  useAnnouncement(callout);
  useReadAloud([callout]);

  return {
    playback,
    cueKind,
    stageIndex,
    hasStageButton: isStagingManual && stageIndex < design.stageCount - 1,
    canDropStage: isAscending && cueKind !== 'separation',
    isTankEmpty:
      passedCues.filter(({ kind }) => kind === 'burnout' || kind === 'separation').at(-1)?.kind === 'burnout',
    onDropStage: dropStage,
    onSkip: finishFlight,
  };
}

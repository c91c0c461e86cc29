import { useState } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useToday } from '../../platform/useNow';
import { useServices } from '../../platform/useServices';
import { useActiveProfile } from '../profiles/useActiveProfile';
import type { ActivityResult } from '../progress/progress.types';
import { useRecordActivity } from '../progress/useRecordActivity';
import { getAnswers } from '../quiz/session.rules';
import type { Session } from '../quiz/session.schema';
import { useSession } from '../quiz/useSession';
import { createChallenge, readResumableChallenge, saveChallenge } from './challenge.service';

type DailyChallengeModel = {
  session: Session;
  /** Set once the learner has moved past the last explanation. */
  result: ActivityResult | null;
  onAnswer: (choiceIndex: number) => void;
  onNext: () => void;
};

export function useDailyChallenge(): DailyChallengeModel {
  const records = useRecords();
  const { randomSource } = useServices();
  const recordActivity = useRecordActivity();
  const profileId = useActiveProfile().id;
  const today = useToday();
  const [{ startedOn, session: initialSession }] = useState(
    () => readResumableChallenge(records, profileId, today) ?? createChallenge(today, randomSource),
  );
  const [session, dispatch] = useSession(() => initialSession);
  const [result, setResult] = useState<ActivityResult | null>(null);
  const [isResultShown, setIsResultShown] = useState(false);

  function saveSession(nextSession: Session): void {
    saveChallenge(records, profileId, { startedOn, session: nextSession });
  }

  function onAnswer(choiceIndex: number): void {
    const nextSession = dispatch({ type: 'answer', choiceIndex });
    const answers = getAnswers(nextSession);
    if (answers.length < session.items.length) return saveSession(nextSession);
    // The last answer is saved only as the activity: a saved session without an open question could not be finished.
    const activityResult = recordActivity({ kind: 'daily', id: session.id, startedOn, answers });
    saveChallenge(records, profileId, null);
    setResult((firstResult) => firstResult ?? activityResult);
  }

  function onNext(): void {
    if (result) setIsResultShown(true);
    else saveSession(dispatch({ type: 'next' }));
  }

  return { session, result: isResultShown ? result : null, onAnswer, onNext };
}

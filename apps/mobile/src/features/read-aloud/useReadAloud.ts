import { useToast } from '@orbitling/ui';
import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../platform/useIsScreenActive';
import { useServices } from '../../platform/useServices';
import { useOptionalActiveProfile } from '../profiles/useActiveProfile';
import { readAloudMessages as messages } from './read-aloud.messages';
import { createScript, getSpokenPosition, type SpokenPosition } from './read-aloud.rules';

export type ReadAloud = { isSpeaking: boolean; position: SpokenPosition | null; onToggle: () => void };

type Playback = { script: string; isRequested: boolean; scriptIndex: number | null };

/**
 * Speaks `parts` on request, or as soon as they change when the profile reads automatically. Speech stops when they
 * change again and when the screen is left. Never pass a learner's name: a voice may not be local.
 */
export function useReadAloud(
  parts: readonly string[],
  { isRequestOnly = false }: { isRequestOnly?: boolean } = {},
): ReadAloud {
  const { speechSynthesizer } = useServices();
  const showToast = useToast();
  const isScreenActive = useIsScreenActive();
  const [hasVoice, setHasVoice] = useState(true);
  const isAutomatic = Boolean(useOptionalActiveProfile()?.isAutoReadEnabled) && hasVoice && !isRequestOnly;
  const script = createScript(parts);
  const [playback, setPlayback] = useState<Playback>({ script, isRequested: isAutomatic, scriptIndex: null });

  if (playback.script !== script) setPlayback({ script, isRequested: isAutomatic, scriptIndex: null });
  else if (playback.isRequested && !isScreenActive) setPlayback({ ...playback, isRequested: false });
  const isSpeaking = playback.isRequested && script !== '';

  useEffect(() => {
    if (!isSpeaking) return;
    let isCurrent = true;
    function updatePlayback(changes: Partial<Playback>): void {
      if (isCurrent) setPlayback((current) => ({ ...current, ...changes }));
    }
    void speechSynthesizer
      .speakText(script, (scriptIndex) => updatePlayback({ scriptIndex }))
      .then((outcome) => {
        updatePlayback({ isRequested: false, scriptIndex: null });
        // Another caller may be speaking by now, so the cleanup must not stop it.
        isCurrent = false;
        if (outcome !== 'no-voice') return;
        setHasVoice(false);
        showToast({ tone: 'information', text: messages.noVoice });
      });
    return () => {
      if (isCurrent) speechSynthesizer.stopSpeech();
      isCurrent = false;
    };
  }, [isSpeaking, script, showToast, speechSynthesizer]);

  return {
    isSpeaking,
    position: isSpeaking && playback.scriptIndex !== null ? getSpokenPosition(parts, playback.scriptIndex) : null,
    onToggle: () => setPlayback({ script, isRequested: !isSpeaking, scriptIndex: null }),
  };
}

import { Button, Callout, Row, Sheet, Stack, Text, TextField, useLayout } from '@orbitling/ui';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useState, type ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { Mascot } from '../../../components/Mascot';
import { useNow } from '../../../platform/useNow';
import { useServices } from '../../../platform/useServices';
import { parentGateMessages as messages } from '../parent-gate.messages';
import { getDelaySeconds, parseAnswer, type GateState } from '../parent-gate.rules';

const COUNTDOWN_INTERVAL_MS = 1000;

type ParentGateSheetProps = { state: GateState; onSubmit: (answer: number) => void; onClose: () => void };

export function ParentGateSheet({ state, onSubmit, onClose }: ParentGateSheetProps): ReactElement {
  const { clock } = useServices();
  const { isStacked } = useLayout();
  const [input, setInput] = useState('');
  const [error, setError] = useState<string | null>(null);
  useNow(COUNTDOWN_INTERVAL_MS);
  const delaySeconds = getDelaySeconds(state, clock.getMonotonicMs());

  function submitInput(): void {
    const answer = parseAnswer(input);
    setInput('');
    // A correct answer closes the sheet, so the error is seen only after a miss.
    setError(answer === null ? messages.notANumber : messages.wrongAnswer);
    if (answer !== null) onSubmit(answer);
  }

  return (
    <Sheet
      title={messages.title}
      closeLabel={commonMessages.close}
      onClose={onClose}
      footer={<Button label={messages.submit} isDisabled={delaySeconds > 0} onPress={submitInput} />}
    >
      {delaySeconds > 0 ? (
        <Callout icon={HourglassMediumIcon} color="primary" text={messages.delay(delaySeconds)} />
      ) : (
        <>
          <Row>
            <Stack gap="x0_5" isFlexible>
              <Text variant="caption" color="muted">
                {messages.instruction}
              </Text>
              <Text variant="display" color="primary">
                {messages.problem(state.factors)}
              </Text>
            </Stack>
            {!isStacked && <Mascot pose="think" size={68} />}
          </Row>
          <TextField
            label={messages.answerLabel}
            value={input}
            error={error}
            // With large text on a phone, the keyboard would cover the problem before it is read.
            autoFocus={!isStacked}
            inputMode="numeric"
            maxLength={8}
            submitBehavior="submit"
            onChangeText={setInput}
            onSubmitEditing={submitInput}
          />
        </>
      )}
    </Sheet>
  );
}

import { colors, Row, SectionTitle, Text } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { CUE_CAPTIONS, flightMessages as messages } from '../flight.messages';
import type { Cue } from '../timeline.types';

/** The captions so far, newest first. */
export function FlightLog({ cues }: { cues: readonly Cue[] }): ReactElement {
  const entries = cues.filter(({ kind }) => kind !== 'two' && kind !== 'one').reverse();
  return (
    <>
      <SectionTitle>{messages.log}</SectionTitle>
      {entries.map(({ kind }, index) => (
        <Row key={entries.length - index} gap="x2">
          <CheckCircleIcon size={20} weight="fill" color={colors.foreground.success} />
          <Text color={index === 0 ? 'default' : 'muted'}>{CUE_CAPTIONS[kind]}</Text>
        </Row>
      ))}
    </>
  );
}

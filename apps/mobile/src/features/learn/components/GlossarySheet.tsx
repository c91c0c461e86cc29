import { getGlossaryEntry } from '@orbitling/content';
import { radii, Sheet, Text } from '@orbitling/ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { Illustration } from '../../../components/Illustration';
import { useRecordDiscovery } from '../../progress/useRecordActivity';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { capitalizeTerm } from '../glossary.rules';

export function GlossarySheet({ phrase, onClose }: { phrase: string; onClose: () => void }): ReactElement {
  const { term, definition, imageAsset } = getGlossaryEntry(phrase);
  const readAloud = useReadAloud([term, definition]);
  const recordTerm = useRecordDiscovery('glossary-terms');
  useEffect(() => recordTerm(term), [recordTerm, term]);
  return (
    <Sheet
      title={capitalizeTerm(term)}
      headerAction={<ReadAloudButton readAloud={readAloud} />}
      closeLabel={commonMessages.close}
      onClose={onClose}
    >
      <Illustration asset={imageAsset} aspectRatio={1.45} style={styles.picture} />
      <Text variant="reading" color="reading">
        {definition}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.card },
});

import { Row, SegmentedControl, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { STAGES } from '../../design.constants';
import { builderMessages as messages } from '../builder.messages';

const STAGE_COUNTS = STAGES.map((_, index) => index + 1);

type StagePickerProps = { stageCount: number; onChange: (stageCount: number) => void };

/** With large text the options are digits after one label, so that they stay in one row. */
export function StagePicker({ stageCount, onChange }: StagePickerProps): ReactElement {
  const { isLargeText, isStacked } = useLayout();
  const formatOption = isLargeText ? String : messages.stageCount;
  const options = STAGE_COUNTS.map((value) => ({ value, label: formatOption(value) }));
  return (
    <Row gap="x2" style={isStacked && styles.underHandle}>
      {isLargeText && <Text variant="bodyStrong">{messages.stages}</Text>}
      <Stack isFlexible>
        <SegmentedControl label={messages.stages} options={options} value={stageCount} onChange={onChange} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target of the panel's handle reaches this far into the first row.
  underHandle: { marginTop: spacing.x6 },
});

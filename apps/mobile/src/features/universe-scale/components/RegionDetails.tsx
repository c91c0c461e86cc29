import { Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { universeScaleMessages as messages } from '../universe-scale.messages';
import type { Region } from '../universe-scale.types';

export function RegionDetails({ region: { title, description } }: { region: Region }): ReactElement {
  const readAloud = useReadAloud([title, description], { isRequestOnly: true });
  return (
    <>
      <PanelHeading title={title} detail={messages.hint} readAloud={readAloud} />
      <Text color="reading">{description}</Text>
    </>
  );
}

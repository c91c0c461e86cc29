import { getRankTitle } from '@orbitling/content';
import { Button, Sheet, SwitchRow } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { useRecordSelector } from '../../../platform/records/useRecords';
import { Avatar } from '../../profiles/Avatar';
import { getDisplayName, profileMessages } from '../../profiles/profiles.messages';
import { readProfiles } from '../../profiles/profiles.service';
import { backupMessages as messages } from '../backup.messages';
import type { BackupProfile } from '../backup.types';

type ImportPreviewProps = {
  candidates: BackupProfile[];
  onAdd: (candidates: BackupProfile[]) => void;
  onClose: () => void;
};

export function ImportPreview({ candidates, onAdd, onClose }: ImportPreviewProps): ReactElement {
  const existingNames = useRecordSelector(readProfiles).map(({ name }) => name);
  const [selection, setSelection] = useState(candidates);

  function setIsSelected(changedCandidate: BackupProfile, isSelected: boolean): void {
    setSelection(
      candidates.filter((candidate) => (candidate === changedCandidate ? isSelected : selection.includes(candidate))),
    );
  }

  return (
    <Sheet
      title={messages.previewTitle}
      closeLabel={commonMessages.close}
      onClose={onClose}
      footer={
        <Button
          label={messages.add(selection.length)}
          isDisabled={selection.length === 0}
          onPress={() => onAdd(selection)}
        />
      }
    >
      <FlushListGroup>
        {candidates.length > 1 && (
          <SwitchRow
            title={messages.selectAll}
            isOn={selection.length === candidates.length}
            onChange={(isOn) => setSelection(isOn ? candidates : [])}
          />
        )}
        {candidates.map((candidate, index) => {
          const { details, progress } = candidate;
          const summary = profileMessages.summary(getRankTitle(progress.rankIndex), progress.xp);
          return (
            <SwitchRow
              key={index}
              leading={<Avatar avatarId={details.avatarId} size={48} />}
              title={getDisplayName(details.name)}
              detail={existingNames.includes(details.name) ? `${summary}\n${messages.sameName}` : summary}
              isOn={selection.includes(candidate)}
              onChange={(isOn) => setIsSelected(candidate, isOn)}
            />
          );
        })}
      </FlushListGroup>
    </Sheet>
  );
}

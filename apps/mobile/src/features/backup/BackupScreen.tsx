import { Callout, colors, Dialog, ListGroup, ListRow, Screen, Text } from '@orbitling/ui';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonMessages } from '../../components/common.messages';
import { Mascot } from '../../components/Mascot';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateArtwork } from '../../components/StateArtwork';
import { BACKUP_PROBLEM_MESSAGES, backupMessages as messages } from './backup.messages';
import { ImportPreview } from './components/ImportPreview';
import { useBackup } from './useBackup';

export function BackupScreen(): ReactElement {
  const model = useBackup();
  const problemMessage = model.rejection && BACKUP_PROBLEM_MESSAGES[model.rejection.problem];
  const busyRow = {
    detail: model.taskProgress ? messages.taskProgress(model.taskProgress) : messages.working,
    trailing: <ActivityIndicator aria-label={messages.working} color={colors.foreground.information} />,
  };
  return (
    <>
      <Screen glow="blue" header={<ScreenHeader title={messages.title} />}>
        <StateArtwork name="backup" />
        <Text color="reading" align="center">
          {messages.introduction}
        </Text>
        <ListGroup>
          <ListRow
            icon={ExportIcon}
            title={messages.exportTitle}
            detail={messages.exportDetail(model.profileCount)}
            onPress={model.profileCount > 0 ? model.onExport : undefined}
            {...(model.runningTask === 'export' && busyRow)}
          />
          <ListRow
            icon={DownloadSimpleIcon}
            iconColor="success"
            title={messages.importTitle}
            detail={messages.importDetail}
            onPress={model.onChooseFile}
            {...((model.runningTask === 'import' || model.runningTask === 'add') && busyRow)}
          />
        </ListGroup>
        <Callout text={messages.purchaseNote} />
      </Screen>
      {model.candidates && (
        <ImportPreview candidates={model.candidates} onAdd={model.onAdd} onClose={model.onDismiss} />
      )}
      {problemMessage && (
        <Dialog
          artwork={<Mascot pose="puzzled" size={110} />}
          title={problemMessage.title}
          description={messages.problemText(problemMessage.remedy, model.rejection?.fieldPath)}
          confirmAction={{ label: messages.chooseAnother, onPress: model.onChooseFile }}
          cancelAction={{ label: commonMessages.close, onPress: model.onDismiss }}
        />
      )}
    </>
  );
}

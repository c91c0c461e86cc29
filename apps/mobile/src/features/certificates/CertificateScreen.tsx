import { getCourse } from '@orbitling/content';
import { Button, Callout, Dialog, Grid, Screen, Text, useLayout } from '@orbitling/ui';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { ResultHeading } from '../../components/ResultHeading';
import { ResultLayout } from '../../components/ResultLayout';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateArtwork } from '../../components/StateArtwork';
import { formatLocalDate } from '../../platform/local-date.rules';
import type { ScreenProps } from '../../platform/navigation.types';
import { useExternalLinks } from '../parent-gate/useExternalLinks';
import { useProfileProgress } from '../progress/useProgress';
import { ReadAloudButton } from '../read-aloud/ReadAloudButton';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { FinishButton } from '../rewards/FinishButton';
import { certificateMessages as messages } from './certificates.messages';
import { ActionTile } from './components/ActionTile';
import { CertificatePreview } from './components/CertificatePreview';
import { useCertificateActions } from './useCertificateActions';

export function CertificateScreen({ route, navigation }: ScreenProps<'Certificate'>): ReactElement {
  const { profileId, courseId, pass } = route.params;
  const certificate = useProfileProgress(profileId).certificates[courseId];
  const { fontScale, isStacked } = useLayout();
  const actions = useCertificateActions();
  const { openSettings } = useExternalLinks();
  const issueDetail = certificate ? messages.earnedOn(formatLocalDate(certificate.issuedOn)) : messages.pendingDetail;
  const heading = pass
    ? { title: messages.passed, detail: messages.passDetail(pass.score, pass.xpEarned) }
    : { title: getCourse(courseId).title, detail: issueDetail };
  const readAloud = useReadAloud([heading.title, pass ? messages.score(pass.score) : issueDetail], {
    isRequestOnly: !pass,
  });

  function onOpenSettings(): void {
    actions.onDismissDenied();
    void openSettings();
  }

  return (
    <>
      <Screen
        width="page"
        glow="blue"
        hasConfetti={pass !== undefined}
        header={
          <ScreenHeader kind={pass ? 'close' : 'back'}>
            <ReadAloudButton readAloud={readAloud} />
          </ScreenHeader>
        }
        footer={pass && <FinishButton />}
      >
        <ResultLayout heading={<ResultHeading pose="cheer" {...heading} />}>
          {!certificate && (
            <>
              <Callout title={messages.pendingTitle} text={messages.pendingText} />
              <Button
                variant="secondary"
                label={messages.fixName}
                onPress={() => navigation.navigate('ProfileEditor', { profileId })}
              />
            </>
          )}
          <CertificatePreview courseId={courseId} certificate={certificate} />
          {/* The paper's text does not scale. Screen readers get this sentence as the preview's label. */}
          {fontScale > 1 && (
            <Text aria-hidden color="reading">
              {messages.describeCertificate(courseId, certificate)}
            </Text>
          )}
          {certificate && (
            <Grid columnCount={isStacked ? 1 : 3}>
              <ActionTile
                icon={DownloadSimpleIcon}
                label={messages.actions.save}
                isLoading={actions.runningTask === 'save'}
                onPress={() => actions.onSave(certificate)}
              />
              <ActionTile
                icon={PrinterIcon}
                label={messages.actions.print}
                isLoading={actions.runningTask === 'print'}
                onPress={() => actions.onPrint([certificate])}
              />
              <ActionTile
                icon={ExportIcon}
                label={messages.actions.share}
                isLoading={actions.runningTask === 'share'}
                onPress={() => actions.onShare(certificate)}
              />
            </Grid>
          )}
        </ResultLayout>
      </Screen>
      {actions.isPhotoAccessDenied && (
        <Dialog
          artwork={<StateArtwork name="locked" />}
          title={messages.deniedTitle}
          description={messages.deniedText}
          confirmAction={{ label: commonMessages.openSettings, onPress: onOpenSettings }}
          cancelAction={{ label: commonMessages.notNow, onPress: actions.onDismissDenied }}
        />
      )}
    </>
  );
}

import { COURSES } from '@orbitling/content';
import { Card, Grid, Stack, StateView, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StateArtwork } from '../../components/StateArtwork';
import { formatLocalDate } from '../../platform/local-date.rules';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useOptionalActiveProfile } from '../profiles/useActiveProfile';
import { useProfileProgress } from '../progress/useProgress';
import { certificateMessages as messages } from './certificates.messages';
import { CertificatePreview } from './components/CertificatePreview';

export function CertificateList({ profileId }: { profileId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isLandscape, isLargeText } = useLayout();
  const tabletColumnCount = isLandscape && !isLargeText ? 3 : 2;
  const isActiveProfile = useOptionalActiveProfile()?.id === profileId;
  const { passedExams, certificates } = useProfileProgress(profileId);
  const passedCourses = COURSES.filter(({ id }) => id in passedExams);

  if (passedCourses.length === 0) {
    const browseAction = {
      label: messages.browseCourses,
      onPress: () => navigation.popTo('Tabs', { screen: 'Learn' }),
    };
    return (
      <StateView
        artwork={<StateArtwork name="certificate" />}
        title={messages.emptyTitle}
        description={messages.emptyText}
        action={isActiveProfile ? browseAction : undefined}
      />
    );
  }

  return (
    <Grid columnCount={isWide ? tabletColumnCount : 1}>
      {passedCourses.map(({ id: courseId, title }) => {
        const certificate = certificates[courseId];
        return (
          <Card key={courseId} onPress={() => navigation.navigate('Certificate', { profileId, courseId })}>
            <Stack aria-hidden>
              <CertificatePreview courseId={courseId} certificate={certificate} />
            </Stack>
            <Stack gap="x0_5">
              <Text variant="heading">{title}</Text>
              <Text variant="caption" color="muted">
                {certificate
                  ? `${certificate.rankTitle} · ${formatLocalDate(certificate.issuedOn)}`
                  : messages.pendingDetail}
              </Text>
            </Stack>
          </Card>
        );
      })}
    </Grid>
  );
}

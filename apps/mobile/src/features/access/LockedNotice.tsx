import { ListGroup, ListRow, sizes, spacing, Stack, Text } from '@orbitling/ui';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { PlanetIcon } from 'phosphor-react-native/src/icons/Planet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../components/Mascot';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { ReadAloudButton } from '../read-aloud/ReadAloudButton';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { accessMessages as messages } from './access.messages';
import { useEntitlement } from './useEntitlement';

type LockedNoticeProps = { mascotSize: number; onOpenCertificates?: () => void };

/** Tells a child that the app is locked. It names no price and asks for nothing. */
export function LockedNotice({ mascotSize, onOpenCertificates }: LockedNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const { status } = useEntitlement();
  const readAloud = useReadAloud([messages.lockedTitle, messages.lockedText], { isRequestOnly: true });
  return (
    <Stack gap="x4" style={styles.notice}>
      <Stack gap="x1" align="center">
        <Mascot pose="sleep" size={mascotSize} />
        <Text variant="title" role="heading" align="center">
          {messages.lockedTitle}
        </Text>
        <Text color="reading" align="center">
          {messages.lockedText}
        </Text>
        <View style={styles.readAloud}>
          <ReadAloudButton readAloud={readAloud} />
        </View>
      </Stack>
      <ListGroup>
        {onOpenCertificates && (
          <ListRow
            icon={CertificateIcon}
            iconColor="primary"
            title={messages.certificates}
            onPress={onOpenCertificates}
          />
        )}
        <ListRow
          icon={PlanetIcon}
          iconColor="violet"
          title={messages.seePlans}
          detail={status === 'lapsed' ? messages.planEnded : messages.trialEnded}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, marginBottom: spacing.x2 },
  readAloud: { position: 'absolute', top: spacing.x3, right: 0 },
});

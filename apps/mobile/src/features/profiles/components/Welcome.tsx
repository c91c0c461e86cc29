import { Button, Pill, Row, spacing, Text, useLayout } from '@orbitling/ui';
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { PictureScreen } from '../../../components/PictureScreen';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { SettingsButton } from '../../settings/SettingsButton';
import { profileMessages as messages } from '../profiles.messages';

export function Welcome({ onCreate }: { onCreate: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { isShort, isStacked } = useLayout();
  const isCondensed = isShort || isStacked;
  const emptyListNote = (
    <Text variant="caption" color="muted" align="center">
      {messages.noProfiles}
    </Text>
  );
  return (
    <PictureScreen
      header={
        <Row justify={isCondensed ? 'space-between' : 'flex-end'}>
          {isCondensed && emptyListNote}
          <SettingsButton />
        </Row>
      }
      renderPicture={(size) => (
        <Illustration asset="backdrops/welcome" description={messages.welcomeImage} style={size} />
      )}
      footer={
        <>
          {!isCondensed && emptyListNote}
          <Button label={messages.createFirst} onPress={onCreate} />
          <Button
            variant="secondary"
            size="medium"
            label={messages.joinGame}
            onPress={() => navigation.navigate('JoinGame')}
          />
        </>
      }
    >
      <Text variant={isCondensed ? 'title' : 'display'} role="heading" align="center">
        {messages.welcomeTitle}
      </Text>
      <Text variant={isCondensed ? 'body' : 'reading'} color="reading" align="center">
        {messages.welcomeText}
      </Text>
      <Row gap="x1" justify="center" isWrapping style={styles.promises}>
        <Pill size="small" icon={AirplaneTiltIcon} iconColor="information" text={messages.promises.offline} />
        <Pill size="small" icon={HeartIcon} iconColor="pink" text={messages.promises.noAds} />
        <Pill size="small" icon={ShieldCheckIcon} iconColor="success" text={messages.promises.noAccount} />
      </Row>
    </PictureScreen>
  );
}

const styles = StyleSheet.create({
  promises: { marginHorizontal: -spacing.x3 },
});

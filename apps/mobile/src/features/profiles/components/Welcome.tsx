import { Button, Pill, Row, Text } from '@orbitling/ui';
import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { Illustration } from '../../../components/Illustration';
import { PictureScreen } from '../../../components/PictureScreen';
import { profileMessages as messages } from '../profiles.messages';

export function Welcome({ onCreate }: { onCreate: () => void }): ReactElement {
  return (
    <PictureScreen
      renderPicture={(size) => (
        <Illustration asset="backdrops/welcome" description={messages.welcomeImage} style={size} />
      )}
      footer={
        <>
          <Text variant="caption" color="muted" align="center">
            {messages.noProfiles}
          </Text>
          <Button label={messages.createFirst} onPress={onCreate} />
        </>
      }
    >
      <Text variant="display" role="heading" align="center">
        {messages.welcomeTitle}
      </Text>
      <Text variant="reading" color="reading" align="center">
        {messages.welcomeText}
      </Text>
      <Row gap="x1_5" justify="center" isWrapping>
        <Pill size="small" icon={AirplaneTiltIcon} iconColor="information" text={messages.promises.offline} />
        <Pill size="small" icon={HeartIcon} iconColor="pink" text={messages.promises.noAds} />
        <Pill size="small" icon={ShieldCheckIcon} iconColor="success" text={messages.promises.noAccount} />
      </Row>
    </PictureScreen>
  );
}

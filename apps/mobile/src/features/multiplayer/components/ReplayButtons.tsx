import { Button, Row } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { multiplayerMessages as messages } from '../multiplayer.messages';

export function ReplayButtons({ onPlayAgain }: { onPlayAgain: () => void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row isWrapping>
      <Button variant="secondary" label={commonMessages.done} onPress={navigation.goBack} style={styles.done} />
      <Button label={messages.playAgain} onPress={onPlayAgain} style={styles.playAgain} />
    </Row>
  );
}

const styles = StyleSheet.create({
  done: { flexGrow: 1 },
  playAgain: { flexGrow: 8 },
});

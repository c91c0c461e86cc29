import { Button, Row } from '@orbitling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { multiplayerMessages as messages } from '../multiplayer.messages';

/** The buttons replace "Show the podium", so the second tap of a double tap would otherwise skip the podium. */
const ENABLE_DELAY_MS = 1000;

export function ReplayButtons({ onPlayAgain }: { onPlayAgain: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const [isDisabled, setIsDisabled] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDisabled(false), ENABLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <Row isWrapping>
      <Button
        variant="secondary"
        label={commonMessages.done}
        isDisabled={isDisabled}
        onPress={navigation.goBack}
        style={styles.done}
      />
      <Button label={messages.playAgain} isDisabled={isDisabled} onPress={onPlayAgain} style={styles.playAgain} />
    </Row>
  );
}

const styles = StyleSheet.create({
  done: { flexGrow: 1 },
  playAgain: { flexGrow: 8 },
});

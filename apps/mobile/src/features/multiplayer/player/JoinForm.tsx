import { Button, fontFamilies, Screen, TextField, useLayout } from '@orbitling/ui';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ActionCard } from '../components/ActionCard';
import { IdentityFields } from '../components/IdentityFields';
import { multiplayerMessages } from '../multiplayer.messages';
import { formatJoinCode } from '../protocol/join-code.rules';
import { playerMessages as messages } from './player.messages';
import { ScannerSheet } from './ScannerSheet';
import type { JoinFormModel } from './useJoinForm';

/** Seven characters, with room for spaces and hyphens between them. */
const MAX_CODE_TEXT_LENGTH = 16;
const CODE_FONT_SIZE = 28;
/** Of the window's width. At a larger font size a whole code does not fit the field. */
const MAX_CODE_FONT_FRACTION = 0.11;

export function JoinForm({ form }: { form: JoinFormModel }): ReactElement {
  const [isScanning, setIsScanning] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const [codeFieldY, setCodeFieldY] = useState(0);
  const { width, fontScale, isStacked } = useLayout();
  const codeFontSize = Math.min(CODE_FONT_SIZE, (width * MAX_CODE_FONT_FRACTION) / fontScale);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function submitForm(): void {
    form.onSubmit();
    // The fields and their errors may be far above the button.
    if (isStacked) scrollRef.current?.scrollTo({ y: codeFieldY, animated: false });
  }

  return (
    <>
      <Screen
        scrollRef={scrollRef}
        header={<ScreenHeader title={multiplayerMessages.modes.join.title} />}
        footer={<Button label={messages.join} onPress={submitForm} />}
      >
        {form.savedTicket && (
          <ActionCard
            surface="feature"
            icon={PlayIcon}
            color="primary"
            title={messages.rejoinTitle}
            detail={messages.rejoinDetail(formatJoinCode(form.savedTicket.code))}
            onPress={form.onRejoin}
          />
        )}
        <ActionCard
          icon={QrCodeIcon}
          color="information"
          title={messages.scan}
          detail={messages.scanDetail}
          onPress={openScanner}
        />
        <View onLayout={({ nativeEvent }) => setCodeFieldY(nativeEvent.layout.y)}>
          <TextField
            label={messages.codeLabel}
            placeholder={messages.codePlaceholder}
            value={form.codeText}
            error={form.isSubmitted && form.isCodeMissing ? messages.codeMissing : null}
            maxLength={MAX_CODE_TEXT_LENGTH}
            autoCapitalize="characters"
            keyboardType="ascii-capable"
            returnKeyType="go"
            onChangeText={form.onChangeCode}
            onSubmitEditing={submitForm}
            style={[styles.code, { fontSize: codeFontSize }]}
          />
        </View>
        <IdentityFields
          nameLabel={messages.nicknameLabel}
          identity={form.identity}
          isSubmitted={form.isSubmitted}
          onChange={form.onChangeIdentity}
        />
      </Screen>
      {isScanning && <ScannerSheet onInvitation={form.onScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 68, fontFamily: fontFamilies.strong, letterSpacing: 3, textAlign: 'center' },
});

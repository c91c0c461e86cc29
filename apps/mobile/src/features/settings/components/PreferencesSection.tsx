import { ListGroup, ListRow, SectionTitle, SegmentedControl, spacing, SwitchRow } from '@orbitling/ui';
import { FeatherIcon } from 'phosphor-react-native/src/icons/Feather';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../../platform/records/useRecords';
import { settingsMessages as messages, TEXT_SIZE_OPTIONS, UNIT_OPTIONS } from '../settings.messages';
import { updateSettings } from '../settings.service';
import { usePreferences } from '../usePreferences';

export function PreferencesSection({ textSizeRef }: { textSizeRef: Ref<View> }): ReactElement {
  const records = useRecords();
  const preferences = usePreferences();
  return (
    <>
      <SectionTitle>{messages.preferencesTitle}</SectionTitle>
      <ListGroup>
        <SwitchRow
          {...messages.sound}
          icon={SpeakerHighIcon}
          isOn={preferences.isSoundEnabled}
          onChange={(isSoundEnabled) => updateSettings(records, { isSoundEnabled })}
        />
        <SwitchRow
          {...messages.reducedMotion}
          icon={FeatherIcon}
          iconColor="pink"
          isOn={preferences.isReducedMotion}
          onChange={(isReducedMotion) => updateSettings(records, { isReducedMotion })}
        />
        <View>
          <ListRow {...messages.textSize} icon={MagnifyingGlassPlusIcon} iconColor="success" />
          <View ref={textSizeRef} style={styles.options}>
            <SegmentedControl
              label={messages.textSize.title}
              options={TEXT_SIZE_OPTIONS}
              value={preferences.textSize}
              onChange={(textSize) => updateSettings(records, { textSize })}
            />
          </View>
        </View>
        <View>
          <ListRow
            icon={RulerIcon}
            iconColor="cyan"
            title={messages.units}
            detail={messages.unitDetails[preferences.unitSystem]}
          />
          <View style={styles.options}>
            <SegmentedControl
              label={messages.units}
              options={UNIT_OPTIONS}
              value={preferences.unitSystem}
              onChange={(unitSystem) => updateSettings(records, { unitSystem })}
            />
          </View>
        </View>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.x3, paddingBottom: spacing.x3 },
});

import {
  Button,
  Chip,
  colors,
  Row,
  ScrollArea,
  SectionTitle,
  spacing,
  Stack,
  Text,
  TextField,
  useScreenContentStyle,
} from '@orbitling/ui';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { setUrlParameter } from '../browser/launch-parameters';
import { optionsSchema } from '../options';
import { SCENARIOS } from '../scenarios/scenarios';
import type { FakeServices } from '../services.fake';
import { MultiplayerSection } from './MultiplayerSection';

type DevMenuProps = { services: FakeServices; onOpenGallery: () => void; onClose: () => void };

function reloadWith(name: string, value: string): void {
  setUrlParameter(name, value);
  location.reload();
}

export function DevMenu({ services, onOpenGallery, onClose }: DevMenuProps): ReactElement {
  const options: Record<string, string> = useStore(services.options);
  const [date, setDate] = useState(() => format(services.clock.getNow(), "yyyy-MM-dd'T'HH:mm"));
  const contentStyle = useScreenContentStyle();
  const isDateValid = isValid(parseISO(date));

  function setOption(name: string, value: string): void {
    services.options.setState(optionsSchema.parse({ ...options, [name]: value }));
    setUrlParameter(name, value);
  }

  // Not a `Screen`, which hides from screen readers while the app has a sheet open.
  return (
    <View style={styles.menu}>
      <ScrollArea contentContainerStyle={contentStyle}>
        <Text variant="display" role="heading">
          Dev menu
        </Text>
        <Button variant="secondary" label="Open the gallery" onPress={onOpenGallery} />
        <SectionTitle>Scenario</SectionTitle>
        <Text variant="caption" color="muted">
          Replaces the stored data and reloads.
        </Text>
        <Row gap="x2" isWrapping>
          {Object.keys(SCENARIOS).map((name) => (
            <Chip key={name} label={name} onPress={() => reloadWith('scenario', name)} />
          ))}
        </Row>
        <MultiplayerSection qrScanner={services.qrScanner} onClose={onClose} />
        <SectionTitle>Clock</SectionTitle>
        <TextField
          label="Local date and time"
          value={date}
          error={isDateValid ? null : 'Expected YYYY-MM-DDTHH:mm'}
          onChangeText={setDate}
        />
        <Button
          variant="secondary"
          label="Set the clock"
          isDisabled={!isDateValid}
          onPress={() => reloadWith('date', date)}
        />
        <SectionTitle>Fakes</SectionTitle>
        {Object.entries(optionsSchema.shape).map(([name, schema]) => (
          <Stack key={name} gap="x1" role="group" aria-label={name}>
            <Text variant="captionStrong" color="muted">
              {name}
            </Text>
            <Row gap="x2" isWrapping>
              {schema.removeDefault().options.map((value) => (
                <Chip
                  key={value}
                  label={value}
                  isSelected={options[name] === value}
                  onPress={() => setOption(name, value)}
                />
              ))}
            </Row>
          </Stack>
        ))}
      </ScrollArea>
      <Button label="Back to the app" onPress={onClose} style={styles.closeButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, paddingVertical: spacing.x4, gap: spacing.x3, backgroundColor: colors.background.page },
  closeButton: { alignSelf: 'center' },
});

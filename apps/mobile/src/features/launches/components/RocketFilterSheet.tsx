import { Button, colors, Grid, PressableSurface, radii, Sheet, spacing, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { launchesMessages as messages } from '../launches.messages';
import type { Launch } from '../launches.types';
import { countLaunchesByRocket } from '../rockets.rules';
import { RocketThumbnail } from './RocketThumbnail';

type RocketFilterSheetProps = {
  launches: readonly Launch[];
  selectedId: string | undefined;
  /** `undefined` selects all rockets. */
  onSelect: (rocketId: string | undefined) => void;
  onClose: () => void;
};

export function RocketFilterSheet({ launches, selectedId, onSelect, onClose }: RocketFilterSheetProps): ReactElement {
  const { isCompact } = useLayout();
  const footer = <Button variant="secondary" label={messages.allRockets} onPress={() => onSelect(undefined)} />;
  return (
    <Sheet title={messages.chooseRocket} closeLabel={commonMessages.close} footer={footer} onClose={onClose}>
      <View role="radiogroup" aria-label={messages.rocket}>
        <Grid columnCount={isCompact ? 2 : 3} gap="x2">
          {countLaunchesByRocket(launches).map(({ rocket, launchCount }) => (
            <PressableSurface
              key={rocket.id}
              role="radio"
              aria-checked={rocket.id === selectedId}
              surface={rocket.id === selectedId ? 'selected' : 'raised'}
              onPress={() => onSelect(rocket.id)}
              style={[styles.option, rocket.id === selectedId && styles.selectedOption]}
            >
              <RocketThumbnail asset={rocket.imageAsset} size={84} />
              <Text variant="captionStrong" align="center">
                {rocket.name}
              </Text>
              <Text variant="caption" color="reading" align="center">
                {messages.launchCount(launchCount)}
              </Text>
            </PressableSurface>
          ))}
        </Grid>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.x1,
    paddingVertical: spacing.x3,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.foreground.primary },
});

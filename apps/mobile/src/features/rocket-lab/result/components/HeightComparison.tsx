import { Card, ProgressBar, Row, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration } from '../../../../components/Illustration';
import { usePreferences } from '../../../settings/usePreferences';
import { formatFlightSpeed } from '../../rocket-lab.messages';
import type { Flight } from '../../simulation/simulation.types';
import { rankHeight } from '../heights.rules';
import { formatApogee, resultMessages as messages } from '../result.messages';

export function HeightComparison({ flight: { apogee, topSpeed } }: { flight: Flight }): ReactElement {
  const { unitSystem } = usePreferences();
  const rocketHeight = { name: messages.yourRocket, asset: 'rocket-lab/small-rocket', altitude: apogee };
  const heights = rankHeight(rocketHeight);
  const topAltitude = Math.max(...heights.map(({ altitude }) => altitude));
  return (
    <Card>
      <Text variant="heading" role="heading">
        {messages.heights}
      </Text>
      {heights.map((height) => {
        const { name, asset, altitude } = height;
        const isRocket = height === rocketHeight;
        return (
          <Row key={name} accessible>
            <Illustration asset={asset} size={44} />
            <Stack gap="x1" isFlexible>
              <Row gap="x1" justify="space-between" isWrapping>
                <Text variant="captionStrong" color={isRocket ? 'primary' : 'default'}>
                  {name}
                </Text>
                <Text variant="captionStrong" color={isRocket ? 'primary' : 'muted'}>
                  {formatApogee(altitude, unitSystem)}
                </Text>
              </Row>
              <View aria-hidden>
                <ProgressBar
                  label={name}
                  fraction={altitude === topAltitude ? 1 : altitude / topAltitude}
                  color={isRocket ? 'primary' : 'information'}
                />
              </View>
            </Stack>
          </Row>
        );
      })}
      <Text variant="caption" color="muted">
        {messages.topSpeed(formatFlightSpeed(topSpeed, unitSystem))}
      </Text>
    </Card>
  );
}

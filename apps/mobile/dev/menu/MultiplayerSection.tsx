import { Chip, Row, SectionTitle, Stack, Text } from '@orbitling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { formatQrText, type Invitation } from '../../src/features/multiplayer/protocol/invitation.rules';
import { formatJoinCode } from '../../src/features/multiplayer/protocol/join-code.rules';
import { createSeededRandom } from '../../src/platform/random.rules';
import { APP_LAN } from '../lan/app-interface';
import type { LinkConditions } from '../lan/lan';
import { createLanDevice } from '../lan/lan-device';
import { answerAutomatically, createIncompatibleServer, issueTicket, startPlayer } from '../lan/simulated-devices';
import type { FakeQrScanner } from '../qr-scanner.fake';

const PLAYER_NAMES = ['Kenji', 'Zoë', 'Grandpa', 'Omar', 'Priya', 'Team Supernova', 'Łucja', 'Finn'];

/** The link of each simulated player of this tab, oldest first. */
const playerLinks: LinkConditions[] = [];

function addPlayer(invitation: Invitation): void {
  const device = createLanDevice(APP_LAN);
  const index = playerLinks.length % PLAYER_NAMES.length;
  playerLinks.push(device.conditions);
  const ticket = issueTicket(device, invitation, { name: PLAYER_NAMES[index] ?? '', avatarId: index + 1 });
  answerAutomatically(startPlayer(device, ticket), createSeededRandom(ticket.name));
}

function toggleNewestLink(): void {
  const link = playerLinks.at(-1);
  if (link) link.isBlocked = !link.isBlocked;
}

/** The games that any tab hosts, whatever this tab's `discovery` option is. */
function useHostedGames(): Invitation[] {
  const [games, setGames] = useState<Record<string, Invitation>>({});
  useEffect(
    () =>
      createLanDevice(APP_LAN).serviceDiscovery.scanServices(({ ipv4: [address], port, txt: { code } }) => {
        if (code && address) setGames((current) => ({ ...current, [code]: { code, endpoint: { address, port } } }));
      }),
    [],
  );
  return Object.values(games);
}

type MultiplayerSectionProps = { qrScanner: FakeQrScanner; onClose: () => void };

export function MultiplayerSection({ qrScanner, onClose }: MultiplayerSectionProps): ReactElement {
  const games = useHostedGames();

  function showQrCode(text: string): void {
    qrScanner.showCode(text);
    onClose();
  }

  return (
    <>
      <SectionTitle>Multiplayer</SectionTitle>
      <Text variant="caption" color="muted">
        A tab whose URL has another device parameter is another phone on the same Wi-Fi. Each hosted game is listed
        here.
      </Text>
      {games.map((game) => (
        <Stack key={game.code} gap="x1">
          <Text variant="captionStrong" color="muted">{`Game ${formatJoinCode(game.code)}`}</Text>
          <Row gap="x2" isWrapping>
            <Chip label="Add a simulated player" onPress={() => addPlayer(game)} />
            <Chip label="Toggle the newest player's Wi-Fi" onPress={toggleNewestLink} />
            <Chip label="Show its QR code to the camera" onPress={() => showQrCode(formatQrText(game))} />
          </Row>
        </Stack>
      ))}
      <Row gap="x2" isWrapping>
        <Chip label="Open another device" onPress={() => open(`/?device=phone-${Date.now()}`, '_blank', 'noopener')} />
        <Chip label="Show an unrelated QR code" onPress={() => showQrCode('https://orbitling.example')} />
        <Chip
          label="Host with another version"
          onPress={() => createIncompatibleServer(createLanDevice(APP_LAN)).startListening()}
        />
      </Row>
    </>
  );
}

import { createStore } from 'zustand/vanilla';
import type { TcpConnection, TcpServer } from '../../../platform/tcp-transport.types';
import type { GameServices } from '../multiplayer.types';
import { isLocalAddress } from '../protocol/address.rules';
import type { Invitation } from '../protocol/invitation.rules';
import { createJoinCode } from '../protocol/join-code.rules';
import { GAME_PORT } from '../protocol/protocol.constants';
import { acceptWebSocket } from '../websocket/websocket.service';
import type { HostSession } from './host-session';

const ANY_FREE_PORT = 0;

type GameServerState = { invitation: Invitation | null; hasFailed: boolean };

/** Makes a session reachable: it listens, publishes the game through mDNS and hands over each WebSocket. */
export class GameServer {
  readonly state = createStore<GameServerState>(() => ({ invitation: null, hasFailed: false }));
  private readonly session: Pick<HostSession, 'acceptSocket'>;
  private readonly services: GameServices;

  constructor(session: Pick<HostSession, 'acceptSocket'>, services: GameServices) {
    this.session = session;
    this.services = services;
  }

  /** Returns a function that stops listening and leaves connections open. A later call keeps the join code. */
  startListening(): () => void {
    const listening = this.openAndPublish();
    return () => void listening.then((stopListening) => stopListening?.());
  }

  private async openAndPublish(): Promise<(() => void) | null> {
    const { networkInfo, randomSource, serviceDiscovery } = this.services;
    const address = await networkInfo.getIpAddress().catch(() => '');
    const server = (await this.openPort(GAME_PORT)) ?? (await this.openPort(ANY_FREE_PORT));
    this.state.setState({ hasFailed: !server });
    if (!server) return null;

    const endpoint = isLocalAddress(address) ? { address, port: server.port } : null;
    const code = this.state.getState().invitation?.code ?? createJoinCode(endpoint, randomSource.random);
    this.state.setState({ invitation: { code, endpoint } });
    // Before Android 14, a scan resolves only one address, which can be IPv6. The TXT record repeats the IPv4 one.
    const unpublishService = serviceDiscovery.publishService({
      name: `Orbitling ${code}`,
      port: server.port,
      txt: { code, address },
    });
    return () => {
      unpublishService();
      server.close();
    };
  }

  private openPort(port: number): Promise<TcpServer | null> {
    return this.services.tcpTransport
      .listen(port, (connection) => void this.acceptConnection(connection))
      .catch(() => null);
  }

  private async acceptConnection(connection: TcpConnection): Promise<void> {
    const { invitation } = this.state.getState();
    if (!invitation) return connection.close();
    const socket = await acceptWebSocket(connection, this.services);
    if (socket) this.session.acceptSocket(socket, invitation.code);
  }
}

import type { ResolvedService } from '../../../platform/service-discovery.types';
import type { Endpoint } from '../../../platform/tcp-transport.types';
import type { GameServices } from '../multiplayer.types';
import { isLocalAddress } from '../protocol/address.rules';
import type { Invitation } from '../protocol/invitation.rules';
import { deriveEndpoint } from '../protocol/join-code.rules';
import { requestWebSocket } from '../websocket/websocket.service';
import type { TextSocket } from '../websocket/websocket.types';

export const RETRY_DELAY_MS = 400;

/** Finds a game's host by the QR code's endpoint, the address in the join code, and mDNS. */
export class HostLocator {
  private readonly code: string;
  private readonly services: GameServices;
  /** A queue: the first is tried next, and one that fails moves to the end. */
  private endpoints: Endpoint[];

  constructor({ code, endpoint }: Invitation, services: GameServices) {
    this.code = code;
    this.services = services;
    this.endpoints = endpoint ? [endpoint] : [];
  }

  /** Retries until it has called `onSocket` once, or until the returned function is called. */
  startSearch(onSocket: (socket: TextSocket) => void): () => void {
    const stopScan = this.services.serviceDiscovery.scanServices((service) => this.addService(service));
    let isSearching = true;

    function stopSearch(): void {
      if (isSearching) stopScan();
      isSearching = false;
    }

    // One attempt at a time, because Android runs every connect, listen and close on two threads.
    const runAttempt = async (): Promise<void> => {
      if (!isSearching) return;
      const socket = await this.tryNextEndpoint();
      if (!isSearching) return socket?.close();
      if (socket) {
        stopSearch();
        onSocket(socket);
      } else {
        setTimeout(runAttempt, RETRY_DELAY_MS);
      }
    };
    void runAttempt();
    return stopSearch;
  }

  private async tryNextEndpoint(): Promise<TextSocket | null> {
    const { networkInfo, tcpTransport } = this.services;
    const derivedEndpoint = deriveEndpoint(this.code, await networkInfo.getIpAddress().catch(() => ''));
    if (derivedEndpoint && !this.hasEndpoint(derivedEndpoint)) this.endpoints.push(derivedEndpoint);
    const [endpoint] = this.endpoints;
    if (!endpoint) return null;

    const connection = await tcpTransport.connect(endpoint).catch(() => null);
    const socket = connection && (await requestWebSocket(connection, endpoint, this.services));
    if (!socket) this.endpoints = [...this.endpoints.filter((candidate) => candidate !== endpoint), endpoint];
    return socket;
  }

  private addService({ ipv4, port, txt }: ResolvedService): void {
    if (txt.code !== this.code) return;
    for (const address of [...ipv4, txt.address ?? ''].filter(isLocalAddress)) {
      if (!this.hasEndpoint({ address, port })) this.endpoints.unshift({ address, port });
    }
  }

  private hasEndpoint({ address, port }: Endpoint): boolean {
    return this.endpoints.some((endpoint) => endpoint.address === address && endpoint.port === port);
  }
}

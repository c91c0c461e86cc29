import type { ResolvedService } from '../../src/platform/service-discovery.types';

export type Packet =
  | { kind: 'connect'; connectionId: string }
  | { kind: 'accept' }
  | { kind: 'data'; bytes: Uint8Array }
  | { kind: 'end' }
  | { kind: 'query' }
  | { kind: 'announce'; service: ResolvedService };

type PacketListener = (packet: Packet) => void;

/** A simulated network that delivers packets asynchronously and in order. It opens no socket. */
export type Lan = {
  sendPacket: (destination: string, packet: Packet) => void;
  /** Returns a function that removes `listener`. */
  addListener: (destination: string, listener: PacketListener) => () => void;
};

export type LinkConditions = {
  /** Every packet is dropped without an error, as on a network that isolates its clients. */
  isBlocked: boolean;
  isMulticastBlocked: boolean;
  /** Another app holds every port that is asked for by number. */
  isPortInUse: boolean;
  isListenFailing: boolean;
};

/** One device's attachment to a `Lan`. */
export type LanInterface = { lan: Lan; getAddress: () => Promise<string>; getConditions: () => LinkConditions };

/** With `tabChannel`, packets also reach the other tabs of the browser. */
export function createLan(tabChannel?: BroadcastChannel): Lan {
  const listeners = new Map<string, Set<PacketListener>>();

  function deliverPacket(destination: string, packet: Packet): void {
    listeners.get(destination)?.forEach((listener) => listener(packet));
  }

  tabChannel?.addEventListener('message', ({ data }) => deliverPacket(data.destination, data.packet));
  return {
    sendPacket: (destination, packet) => {
      tabChannel?.postMessage({ destination, packet });
      void Promise.resolve().then(() => deliverPacket(destination, packet));
    },
    addListener: (destination, listener) => {
      const destinationListeners = listeners.get(destination) ?? new Set();
      listeners.set(destination, destinationListeners.add(listener));
      return () => destinationListeners.delete(listener);
    },
  };
}

import net from 'node:net';
import type { GameServices } from '../../src/features/multiplayer/multiplayer.types';
import { createClock } from '../../src/platform/clock.adapter';
import { createSocketTransport } from '../../src/platform/socket-transport';
import type { Endpoint } from '../../src/platform/tcp-transport.types';
import { createFakeRandomSource } from '../random-source.fake';

const LOOPBACK_ADDRESS = '127.0.0.1';

type LoopbackDevice = GameServices & { getServerEndpoint: () => Endpoint };

/** A device on Node's real TCP sockets, for tests and benchmarks. It binds a free port, and only on 127.0.0.1. */
export function createLoopbackDevice(): LoopbackDevice {
  const transport = createSocketTransport(net, LOOPBACK_ADDRESS);
  let port = 0;
  return {
    clock: createClock(),
    randomSource: createFakeRandomSource(undefined),
    networkInfo: { getIpAddress: async () => LOOPBACK_ADDRESS },
    serviceDiscovery: { publishService: () => () => {}, scanServices: () => () => {} },
    tcpTransport: {
      listen: async (_, onConnection) => {
        const server = await transport.listen(0, onConnection);
        port = server.port;
        return server;
      },
      connect: async (endpoint) => {
        if (endpoint.address !== LOOPBACK_ADDRESS) throw new Error(`address ${endpoint.address} is not loopback`);
        return transport.connect(endpoint);
      },
    },
    getServerEndpoint: () => ({ address: LOOPBACK_ADDRESS, port }),
  };
}

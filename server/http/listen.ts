import { once, setMaxListeners } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SetupError } from '../setup-error';

/** How long the requests under way get, once the server is told to stop. */
const DRAIN_MS = 10_000;

export interface Address {
  host: string;
  port: number;
}

/** Where this machine reaches the server. */
function urlOf({ address, family, port }: AddressInfo) {
  if (address === '0.0.0.0' || address === '::')
    return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function listen(
  { host, port }: Address,
  createListener: (stopping: AbortSignal) => RequestListener,
  requestTimeout = 30_000,
) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const server = createServer(
    {
      requestTimeout,
      // Node looks for overdue requests only this often, by default every 30 s.
      connectionsCheckingInterval: 500,
      // Keep-alive outlasts the usual 60 s of a proxy, which then closes first.
      keepAliveTimeout: 65_000,
    },
    createListener(stopping.signal),
  );
  await once(server.listen(port, host), 'listening').catch((error) => {
    throw new SetupError(
      `Cannot listen on ${host}, port ${port} (${error.code}). Check HOST and PORT, and that nothing else uses the port.`,
    );
  });

  return {
    url: urlOf(server.address() as AddressInfo),
    /** Takes no more connections, ends the long polls and finishes the rest. */
    async close() {
      const closed = once(server.close(), 'close');
      stopping.abort();
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const cut = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await closed;
      clearInterval(sweep);
      clearTimeout(cut);
    },
  };
}

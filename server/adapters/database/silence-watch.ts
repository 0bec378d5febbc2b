import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';

const BEAT_MS = 1000;
/** Counted in beats, not time, so that a pause of this process is not taken for silence. */
const SILENT_BEATS = 4;

/**
 * Cuts every connection when PostgreSQL stops answering, so that waiting
 * requests fail and the process can end. A time limit on queries would also cut
 * those that are only long, such as a migration.
 */
export function watchForSilence(settings: pg.ClientConfig, log: Logger) {
  const sockets = new Set<Socket>();
  const cutAll = () => sockets.forEach((socket) => socket.destroy());
  const connection: pg.ClientConfig = {
    ...settings,
    stream() {
      const socket = new Socket().on('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket;
    },
  };

  // A refusal is an answer too: the requests that meet it fail by themselves.
  const prober = new pg.Pool({ ...connection, max: 1 }).on('error', () => {});
  let beatsWaited = 0;
  const answered = () => (beatsWaited = 0);
  const timer = setInterval(() => {
    if (beatsWaited++ === 0) prober.query('select').then(answered, answered);
    if (beatsWaited <= SILENT_BEATS) return;
    log.error('PostgreSQL does not answer');
    cutAll();
  }, BEAT_MS).unref();

  return {
    /** Connections made with these settings are watched. */
    connection,
    async stop() {
      clearInterval(timer);
      const ended = prober.end();
      cutAll();
      await ended;
    },
  };
}

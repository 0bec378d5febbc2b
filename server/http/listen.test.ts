import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { listen } from './listen';

it('cuts off an unfinished body when its time is up', async () => {
  const address = { host: '127.0.0.1', port: 0 };
  const { url, close } = await listen(
    address,
    () => (request) => request.resume(),
    200,
  );
  onTestFinished(close);
  const socket = connect(Number(new URL(url).port), address.host);
  socket.write(
    'POST / HTTP/1.1\r\nHost: localhost\r\nContent-Length: 9\r\n\r\n{',
  );
  // Left to itself, Node would look only after 30 s.
  const [answer] = await once(socket, 'data', {
    signal: AbortSignal.timeout(20_000),
  });
  expect(String(answer)).toMatch(/^HTTP\/1.1 408/);
});

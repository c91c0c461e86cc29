import { once } from 'node:events';
import { createServer } from 'node:http';
import publisher from '../../publisher.json';
import { createFeed } from './feed.adapter';

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/`;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('an error status resolves with its body', async () => {
  const url = await startServer((_, response) => response.writeHead(429).end('Too many'));

  const response = await createFeed().sendRequest(url, new AbortController().signal);

  expect(response).toEqual({ status: 429, body: 'Too many' });
});

test("a request names the publisher's contact address", async () => {
  const url = await startServer((request, response) => response.end(request.headers['user-agent']));

  const { body } = await createFeed().sendRequest(url, new AbortController().signal);

  expect(body).toContain(publisher.contactEmail);
});

test('aborting rejects a request that the server does not answer', async () => {
  const controller = new AbortController();
  const url = await startServer(() => controller.abort());

  await expect(createFeed().sendRequest(url, controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
});

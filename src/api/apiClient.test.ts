import {once} from 'node:events';
import {createServer} from 'node:http';
import {z} from 'zod';
import {createApiClient} from './apiClient';

const request = {method: 'GET', path: '/health', responseSchema: z.object({})};
let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {serverUrl: `http://127.0.0.1:${server.address().port}`};
}

const sendRequest = (target, isOnline = true) =>
  createApiClient(() => isOnline).sendRequest(target, request);

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

it('times out after 10 seconds', async () => {
  const target = await startServer(() => {});
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const onRejected = jest.fn();
  const result = sendRequest(target).catch(onRejected);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(9999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  await result;
  expect(onRejected).toHaveBeenCalledWith(
    expect.objectContaining({code: 'timeout'}),
  );
});

it.each([
  [409, '{"code":"emailTaken","message":""}', 'emailTaken'],
  [401, 'Unauthorized', 'unauthorized'],
  [502, '<html>Bad Gateway</html>', 'internalError'],
  [200, '<html>Log in to Wi-Fi</html>', 'invalidResponse'],
])('maps status %i with body %s to %s', async (status, body, code) => {
  const target = await startServer((_request, response) =>
    response.writeHead(status).end(body),
  );

  await expect(sendRequest(target)).rejects.toMatchObject({code});
});

it('reports a dropped connection as unreachable', async () => {
  const target = await startServer(({socket}) => socket.destroy());

  await expect(sendRequest(target)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('sends nothing while offline', async () => {
  const handleRequest = jest.fn();

  await expect(
    sendRequest(await startServer(handleRequest), false),
  ).rejects.toMatchObject({code: 'offline'});

  expect(handleRequest).not.toHaveBeenCalled();
});

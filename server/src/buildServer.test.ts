import {createMemoryRepositories} from '../../dev/api/createMemoryRepositories';
import {buildFlight} from '../../dev/testing/builders';
import {pushFlights} from '../../dev/testing/server/apiActions';
import {createTestApi} from '../../dev/testing/server/createTestApi';

function createApi(options = {}) {
  const logLines = [];
  const logStream = {write: line => logLines.push(line)};
  const api = createTestApi({
    repositories: createMemoryRepositories(),
    logStream,
    ...options,
  });
  return {...api, readLog: () => logLines.join('')};
}

describe('bad input', () => {
  const api = createApi();
  const buildPost = (
    payload,
    contentType = 'application/json',
    url = '/units',
  ) => ({method: 'POST', url, payload, headers: {'content-type': contentType}});

  it.each([
    ['malformed JSON', buildPost('{'), 400, 'invalidRequest'],
    ['an empty body', buildPost(''), 400, 'invalidRequest'],
    ['a null body', buildPost('null'), 400, 'invalidRequest'],
    [
      'U+0000 in a name',
      buildPost('{"name":"\\u0000"}'),
      400,
      'invalidRequest',
    ],
    [
      'a text body',
      buildPost('name', 'text/plain'),
      415,
      'unsupportedMediaType',
    ],
    [
      'a body over 512 KiB',
      buildPost(' '.repeat(524_289)),
      413,
      'payloadTooLarge',
    ],
    [
      'a push over 8 MiB',
      buildPost(' '.repeat(8_388_609), 'application/json', '/sync/push'),
      413,
      'payloadTooLarge',
    ],
    ['a negative cursor', {url: '/sync/pull?since=-1'}, 400, 'invalidRequest'],
    [
      'an unsafe integer',
      {url: '/sync/pull?since=1e30'},
      400,
      'invalidRequest',
    ],
    ['a malformed path', {url: '/units/%zz/board'}, 400, 'invalidRequest'],
    ['an unknown path', {url: '/unknown'}, 404, 'notFound'],
  ])(
    'responds to %s with a code and a message',
    async (_description, request, statusCode, code) => {
      const {token} = await api.registerUser();

      const response = await api.server.inject({
        ...request,
        headers: {...request.headers, authorization: `Bearer ${token}`},
      });

      expect(response.statusCode).toBe(statusCode);
      expect(response.json()).toEqual({code, message: expect.any(String)});
    },
  );
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'ignores the content type %s on a request with no body',
  async contentType => {
    const api = createApi();
    const {token} = await api.registerUser();

    const {statusCode} = await api.server.inject({
      method: 'POST',
      url: '/auth/logout',
      headers: {authorization: `Bearer ${token}`, 'content-type': contentType},
    });

    expect(statusCode).toBe(204);
  },
);

it('hashes the password of an unknown email, to match the time of a known one', async () => {
  const passwordHasher = {hashPassword: jest.fn(), verifyPassword: jest.fn()};
  const {anonymous} = createApi({passwordHasher});

  await anonymous.sendRequest('POST', '/auth/login', {
    email: 'unknown@example.com',
    password: 'wrong',
  });

  expect(passwordHasher.hashPassword.mock.calls).toEqual([['wrong']]);
});

it('forbids caching of responses', async () => {
  const user = await createApi().registerUser();

  const {headers} = await user.sendRequest('GET', '/sync/pull');

  expect(headers['cache-control']).toBe('no-store');
});

it('logs requests without secrets or flight data', async () => {
  const api = createApi();
  const user = await api.registerUser();

  await pushFlights(user, [buildFlight({remarks: 'private remark'})]);
  await user.fetchBody('GET', `/flights?userId=${user.userId}`);

  expect(api.readLog()).toContain('/sync/push');
  for (const secret of [
    user.token,
    user.password,
    user.recoveryCode,
    user.email,
    user.userId,
    'private remark',
  ]) {
    expect(api.readLog()).not.toContain(secret);
  }
});

it('keeps the row values of an unexpected error out of the log and the response', async () => {
  const api = createApi();
  const error = Object.assign(
    new Error('invalid value "row value\nrow value"'),
    {code: '22P02', detail: 'row value'},
  );
  jest.spyOn(api.repositories, 'checkHealth').mockRejectedValue(error);

  const response = await api.anonymous.sendRequest('GET', '/health');

  expect(response.json()).toEqual({
    code: 'internalError',
    message: 'Internal server error',
  });
  expect(api.readLog()).toContain('22P02');
  expect(api.readLog()).not.toContain('row value');
});

it('generates OpenAPI from the schemas', async () => {
  const {paths} = await createApi().anonymous.fetchBody('GET', '/openapi.json');

  const {schema} =
    paths['/auth/register'].post.requestBody.content['application/json'];

  expect(schema.properties.password).toEqual({
    type: 'string',
    minLength: 10,
    maxLength: 200,
  });
});

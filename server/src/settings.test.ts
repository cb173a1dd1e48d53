import {createMemoryRepositories} from '../../dev/api/createMemoryRepositories';
import {buildServer} from './buildServer';
import {readSettings} from './settings';

const DATABASE_URL = 'postgres://user:secret@localhost/bladetime';

it('listens on loopback port 3000 by default', () => {
  expect(readSettings({DATABASE_URL})).toEqual({
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 3000,
    trustProxy: false,
  });
});

it.each([
  [{DATABASE_URL: undefined}, 'DATABASE_URL must be a URL'],
  [{DATABASE_URL: 'mysql://localhost/bladetime'}, 'DATABASE_URL must be a URL'],
  [{PORT: '65536'}, 'PORT must be between 0 and 65535, received 65536'],
  [{PORT: 'http'}, 'PORT must be between 0 and 65535, received http'],
  [{HOST: '0.0.0.0'}, 'HOST must be a loopback address'],
  [{HOST: '::', TRUST_PROXY: 'false'}, 'HOST must be a loopback address'],
  [{HOST: '127.example.com'}, 'HOST must be a loopback address'],
  [{TRUST_PROXY: 'yes'}, 'TRUST_PROXY must be true, false or'],
  [{TLS_CERT_FILE: 'cert.pem'}, 'must be set together'],
  [{TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem'}, 'ENOENT'],
  [
    {TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename},
    'must name a PEM certificate',
  ],
])('rejects invalid settings %#', (environment, expectedMessage) => {
  expect(() => readSettings({DATABASE_URL, ...environment})).toThrow(
    expectedMessage,
  );
});

it('accepts any HOST behind a proxy', () => {
  expect(
    readSettings({DATABASE_URL, HOST: '0.0.0.0', TRUST_PROXY: 'true'}).host,
  ).toBe('0.0.0.0');
});

it.each([
  ['', '127.0.0.1'],
  ['true', '192.0.2.3'],
  ['127.0.0.0/8, 192.0.2.3', '192.0.2.2'],
])(
  'with TRUST_PROXY=%j takes %s as the client address',
  async (TRUST_PROXY, expectedAddress) => {
    const {trustProxy} = readSettings({DATABASE_URL, TRUST_PROXY});
    const server = buildServer({
      repositories: createMemoryRepositories(),
      trustProxy,
    });
    server.get('/address', async request => request.ip);

    const response = await server.inject({
      url: '/address',
      headers: {'x-forwarded-for': '192.0.2.1, 192.0.2.2, 192.0.2.3'},
    });

    expect(response.body).toBe(expectedAddress);
  },
);

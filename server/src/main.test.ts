import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {get} from 'node:https';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {createTestDatabase} from '../../dev/testing/createTestDatabase';
import {describeWithDatabase} from '../../dev/testing/server/describeServer';
import {spawnServer, waitForUrl} from '../../dev/testing/server/serverProcess';

const OPENSSL_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

it('exits with status 1 and a message when DATABASE_URL is missing', async () => {
  const child = spawnServer({});

  const [message, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);

  expect(message).toContain('DATABASE_URL must be a URL');
  expect(exitCode).toBe(1);
});

describeWithDatabase('the server process', () => {
  let database;
  let directory;
  let child;
  let url;

  async function fetchHealth() {
    const ca = readFileSync(join(directory, 'cert.pem'));
    const [response] = await once(get(`${url}/health`, {ca}), 'response');
    return text(response);
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    directory = mkdtempSync(join(tmpdir(), 'bladetime-tls-'));
    execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), {
      cwd: directory,
      stdio: 'pipe',
    });
  });

  beforeEach(async () => {
    child = spawnServer({
      DATABASE_URL: database.url,
      PORT: '0',
      INIT_CWD: directory,
      TLS_CERT_FILE: 'cert.pem',
      TLS_KEY_FILE: 'key.pem',
    });
    url = await waitForUrl(child);
  });

  afterEach(() => {
    child.kill('SIGKILL');
  });

  afterAll(async () => {
    rmSync(directory, {recursive: true});
    await database.drop();
  });

  it('serves HTTPS with the given certificate', async () => {
    expect(await fetchHealth()).toBe('{"status":"ok"}');
  });

  it('exits with status 0 on SIGTERM after serving a request', async () => {
    await fetchHealth();

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});

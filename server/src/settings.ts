import type {FastifyServerOptions} from 'fastify';
import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {createSecureContext} from 'node:tls';
import {z} from 'zod';
import {isLoopbackAddress} from './security/clientNetwork';

type Environment = Record<string, string | undefined>;

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  tls?: {cert: Buffer; key: Buffer};
  trustProxy: FastifyServerOptions['trustProxy'];
}

const databaseUrlSchema = z.url({protocol: /^postgres(ql)?$/});
const proxyAddressesSchema = z.array(
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
);

function parseDatabaseUrl(value = ''): string {
  if (!databaseUrlSchema.safeParse(value).success) {
    // The value is not quoted, because it can contain a password.
    throw new Error(
      'DATABASE_URL must be a URL such as postgres://user:password@host:5432/database',
    );
  }
  return value;
}

function parsePort(value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > 65_535) {
    throw new Error(`PORT must be between 0 and 65535, received ${value}`);
  }
  return Number(value);
}

function parseTrustProxy(value: string): Settings['trustProxy'] {
  if (value === 'false') {
    return false;
  }
  if (value === 'true') {
    // Trusting every hop would let a client choose its own address in X-Forwarded-For.
    return (_address, hopIndex) => hopIndex === 0;
  }
  const addresses = value.split(',').map(address => address.trim());
  if (!proxyAddressesSchema.safeParse(addresses).success) {
    throw new Error(
      `TRUST_PROXY must be true, false or a comma-separated list of IP addresses or CIDR ranges, received ${value}`,
    );
  }
  return addresses;
}

function readTlsFiles({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
  INIT_CWD = '',
}: Environment): Settings['tls'] {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) {
    return undefined;
  }
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  }
  try {
    // npm runs the script in server/, and sets INIT_CWD to the directory that it was called in.
    const cert = readFileSync(resolve(INIT_CWD, TLS_CERT_FILE));
    const key = readFileSync(resolve(INIT_CWD, TLS_KEY_FILE));
    createSecureContext({cert, key});
    return {cert, key};
  } catch (error) {
    throw new Error(
      `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key: ${error}`,
    );
  }
}

/** An empty variable counts as unset. */
export function readSettings(environment: Environment): Settings {
  const settings = {
    databaseUrl: parseDatabaseUrl(environment.DATABASE_URL),
    host: environment.HOST || '127.0.0.1',
    port: parsePort(environment.PORT || '3000'),
    tls: readTlsFiles(environment),
    trustProxy: parseTrustProxy(environment.TRUST_PROXY || 'false'),
  };
  if (
    !settings.tls &&
    !settings.trustProxy &&
    !isLoopbackAddress(settings.host)
  ) {
    throw new Error(
      `HOST must be a loopback address unless TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY, are set, received ${settings.host}`,
    );
  }
  return settings;
}

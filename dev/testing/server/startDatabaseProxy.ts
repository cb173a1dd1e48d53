import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

const HOST = '127.0.0.1';

/** Forwards a loopback port to the database, so that a test can cause an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {hostname, port: databasePort} = new URL(databaseUrl);
  const sockets: Socket[] = [];
  const proxy = createServer(socket => {
    sockets.push(socket);
    pipeline(
      socket,
      connect(Number(databasePort || 5432), hostname),
      socket,
      () => {},
    );
  });
  await once(proxy.listen(0, HOST), 'listening');
  const {port} = proxy.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `${HOST}:${port}`;

  return {
    url: url.href,
    stopListening() {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
    resumeListening: () => once(proxy.listen(port, HOST), 'listening'),
  };
}

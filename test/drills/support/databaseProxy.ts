import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import pg from "pg";

export type DatabaseProxy = {
  databaseUrl: string;
  /** Closes every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** The open connections stay open and carry nothing more, as in a failover. New ones work. */
  silenceConnections(): void;
};

/** A loopback TCP proxy, so that a drill can take the database away from one server alone. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const sockets = new Set<Socket>();
  const server = createServer({ allowHalfOpen: true }, (client) => {
    const database = connect(port, host);
    for (const socket of [client, database]) sockets.add(socket.on("error", () => {}));
    client.pipe(database).pipe(client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxyPort = (server.address() as AddressInfo).port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  return {
    databaseUrl: proxyUrl.href,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
    async start() {
      await once(server.listen(proxyPort, "127.0.0.1"), "listening");
    },
    silenceConnections() {
      for (const socket of sockets) socket.unpipe().pause();
    },
  };
}

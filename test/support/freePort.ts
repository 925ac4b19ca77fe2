import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

/** PUBLIC_URL must be known before a server listens, so port 0 is not an option. */
export async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

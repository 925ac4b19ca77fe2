import { once } from "node:events";
import { createServer } from "node:net";

/** Reads the port from the environment variable `settingName`, and checks that it is free. */
export async function getFreePort(settingName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[settingName] || defaultPort);
  const probe = createServer().listen(port, "127.0.0.1");
  await once(probe, "listening").catch(() => {
    throw new Error(
      `port ${port} is busy. Stop the process that uses it, or set ${settingName} in .env.`,
    );
  });
  await once(probe.close(), "close");
  return port;
}

import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { ROOT_DIRECTORY } from "../../dev/environment";
import packageJson from "../../package.json" with { type: "json" };

const MAX_KEPT_LOG_LINE_COUNT = 20_000;

export type ReleaseServer = {
  url: string;
  /** The first lines of standard output and standard error. */
  logLines: string[];
  readMemoryMegabytes(): Promise<number>;
  /** Resolves to the exit code, which is null when the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Runs the command of `npm start` with `environment` as its only settings. It needs a build. */
export async function startReleaseServer(
  environment: Record<string, string>,
  port: number,
): Promise<ReleaseServer> {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn("sh", ["-c", packageJson.scripts.start], {
    cwd: ROOT_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      PUBLIC_URL: url,
      MAIL_FROM: "no-reply@rubrica.example",
      ...environment,
      PORT: String(port),
    },
  });
  const exit = once(child, "close");
  const logLines: string[] = [];

  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        if (logLines.length < MAX_KEPT_LOG_LINE_COUNT) logLines.push(line);
        if (line.includes("Server listening")) resolve();
      });
    }
    void exit.then(() => reject(new Error(`Server exited at start-up: ${logLines.join("\n")}`)));
  });

  return {
    url,
    logLines,
    async readMemoryMegabytes() {
      const { stdout } = await promisify(execFile)("ps", ["-o", "rss=", "-p", String(child.pid)]);
      return Math.round(Number(stdout) / 1024);
    },
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

/** Samples the server's resident memory while `work` runs. */
export async function measurePeakMemory(
  server: ReleaseServer,
  work: () => Promise<unknown>,
): Promise<number> {
  const samples = [server.readMemoryMegabytes()];
  const timer = setInterval(() => samples.push(server.readMemoryMegabytes()), 200);
  await work().finally(() => clearInterval(timer));
  return Math.max(...(await Promise.all([...samples, server.readMemoryMegabytes()])));
}

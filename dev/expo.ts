import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";

const PROJECT_DIRECTORY = join(import.meta.dirname, "mobile");
const EXPO_CLI_PATH = createRequire(join(PROJECT_DIRECTORY, "index.ts")).resolve("expo/bin/cli");

/** Runs the Expo CLI on the dev entry. An empty `apiUrl` means the page's own origin. */
export function spawnExpo(
  cliArguments: string[],
  apiUrl: string,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_URL: apiUrl },
  });
}

import { existsSync } from "node:fs";
import which from "which";
import "./environment";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const INSTALL_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ||
    INSTALL_PATHS.find(existsSync);
  if (!executablePath) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

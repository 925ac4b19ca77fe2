import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/chromium";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Shared CI machines vary in speed. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: "75%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    // The named groups of `webServer.wait` become environment variables of the workers.
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: "America/Sao_Paulo",
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: "node --import tsx test/browser/support/serveApp.ts",
    wait: {
      stdout: /Serving (?<app_url>\S+) with inbox (?<inbox_url>\S+) on (?<test_database_name>\S+)/,
    },
    stdout: "pipe",
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
  },
});

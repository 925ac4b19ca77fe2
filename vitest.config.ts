import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    exclude: ["**/node_modules/**", "dev/mobile/**"],
    setupFiles: ["test/support/seedPropertyTests.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    // PostgreSQL allows 100 connections by default. A server opens its 21 only as requests overlap,
    // and a drill with two servers stays under 30.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{packages,apps/server,dev}/**/*.test.ts"] },
      },
      { extends: true, test: { name: "api", include: ["test/api/**/*.test.ts"] } },
      { extends: true, test: { name: "quick-drills", include: ["test/drills/*.test.ts"] } },
      { extends: true, test: { name: "long-drills", include: ["test/drills/long/*.test.ts"] } },
    ],
  },
});

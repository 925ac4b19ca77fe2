import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages,apps/server,dev,test/api}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "dev/mobile/**"],
    setupFiles: ["test/support/seedPropertyTests.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});

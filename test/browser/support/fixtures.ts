import { test as baseTest, expect } from "@playwright/test";
import type { TestAccount } from "../../support/apiClient";
import { generateClientAddress } from "../../support/credentials";
import { signUpAccount } from "./accounts";

// Chromium logs every 4xx response and failed request, including the ones that a test provokes.
const NETWORK_LOG_MESSAGE = /^Failed to load resource/;

export const test = baseTest.extend<{ account: TestAccount; consoleProblems: string[] }>({
  extraHTTPHeaders: async ({ extraHTTPHeaders }, provide) => {
    await provide({ ...extraHTTPHeaders, "x-forwarded-for": generateClientAddress() });
  },

  account: async ({}, provide) => {
    await provide(await signUpAccount());
  },

  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on("weberror", (webError) => problems.push(String(webError.error().stack)));
      context.on("console", (message) => {
        const isProblem = message.type() === "error" || message.type() === "warning";
        if (isProblem && !NETWORK_LOG_MESSAGE.test(message.text())) problems.push(message.text());
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

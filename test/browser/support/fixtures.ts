import { test as baseTest, expect } from "@playwright/test";
import type { TestAccount } from "../../support/apiClient";
import { generateClientAddress } from "../../support/credentials";
import { signUpAccount } from "./accounts";

const IGNORED_MESSAGES = [
  // Chromium logs every 4xx response and failed request, including the ones that a test provokes.
  /^Failed to load resource/,
  // FlashList's sticky headers request the native driver, which only a phone has.
  /^Animated: `useNativeDriver` is not supported/,
];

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
        const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()));
        if (isProblem && !isIgnored) problems.push(message.text());
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

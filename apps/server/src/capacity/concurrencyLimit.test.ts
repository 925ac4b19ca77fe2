import { setImmediate } from "node:timers/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createConcurrencyLimit } from "./concurrencyLimit";

const OPTIONS = {
  maxPerKey: 1,
  maxWaitMs: 10_000,
  message: { en: "The limit is 1.", "pt-BR": "O limite é 1." },
};

test("running work never exceeds the limit for a key or in total", async () => {
  const keysArbitrary = fc.array(fc.constantFrom("a", "b", "c"), { size: "large" });

  await fc.assert(
    fc.asyncProperty(keysArbitrary, async (keys) => {
      const limit = createConcurrencyLimit({ ...OPTIONS, maxPerKey: 2, maxTotal: 3 });
      const runningKeys: string[] = [];
      const runs = keys.map((key) =>
        limit.runInSlot(key, async () => {
          runningKeys.push(key);
          expect(runningKeys.length).toBeLessThanOrEqual(3);
          expect(runningKeys.filter((other) => other === key).length).toBeLessThanOrEqual(2);
          await setImmediate();
          runningKeys.splice(runningKeys.indexOf(key), 1);
        }),
      );
      await Promise.all(runs);
    }),
  );
});

test("another key goes ahead of a backlog", async () => {
  const limit = createConcurrencyLimit({ ...OPTIONS, maxTotal: 1 });
  const startedKeys: string[] = [];

  await Promise.all(
    ["a", "a", "a", "b"].map((key) => limit.runInSlot(key, async () => startedKeys.push(key))),
  );

  expect(startedKeys).toEqual(["a", "b", "a", "a"]);
});

test("a caller that waits too long gets a 429 that names the limit", async () => {
  const limit = createConcurrencyLimit({ ...OPTIONS, maxWaitMs: 1 });
  await limit.acquireSlot("a");

  await expect(limit.acquireSlot("a")).rejects.toMatchObject({
    statusCode: 429,
    body: {
      code: "busy",
      message: {
        en: "The limit is 1. Try again in a moment.",
        "pt-BR": "O limite é 1. Tente de novo em instantes.",
      },
    },
  });
});

test("a caller that timed out takes no slot later", async () => {
  const limit = createConcurrencyLimit({ ...OPTIONS, maxWaitMs: 1 });
  const releaseSlot = await limit.acquireSlot("a");
  await Promise.allSettled([limit.acquireSlot("a")]);
  releaseSlot();

  expect(await limit.runInSlot("a", async () => "done")).toBe("done");
});

test("work that throws releases its slot", async () => {
  const limit = createConcurrencyLimit({ ...OPTIONS, maxWaitMs: 1 });
  await Promise.allSettled([limit.runInSlot("a", () => Promise.reject(new Error("Failed")))]);

  expect(await limit.runInSlot("a", async () => "done")).toBe("done");
});

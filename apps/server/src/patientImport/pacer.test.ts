import { expect, test } from "vitest";
import { createPacer } from "./pacer";

function* stepUntil(isDone: () => boolean): Generator<void, string> {
  while (!isDone()) yield;
  return "done";
}

test("a timer fires while steps run", async () => {
  let hasTimerFired = false;
  setTimeout(() => (hasTimerFired = true), 20);

  expect(await createPacer(Infinity).runSteps(stepUntil(() => hasTimerFired))).toBe("done");
});

test("endless steps stop at the timeout", async () => {
  await expect(createPacer(20).runSteps(stepUntil(() => false))).rejects.toMatchObject({
    statusCode: 503,
    body: { code: "unfinished" },
  });
});

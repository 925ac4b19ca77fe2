import { expect, test } from "vitest";
import { getRetryDelaySeconds } from "./retryDelay";

function listAttemptTimes(retryAfterSeconds?: number) {
  const times = [0];
  for (;;) {
    const delaySeconds = getRetryDelaySeconds(times.at(-1)!, retryAfterSeconds);
    if (delaySeconds === null) return times;
    times.push(times.at(-1)! + delaySeconds);
  }
}

test("attempts back off over about a minute", () => {
  expect(listAttemptTimes()).toEqual([0, 2, 4, 8, 16, 31, 46, 61]);
});

test("no attempt comes before Retry-After", () => {
  expect(listAttemptTimes(60)).toEqual([0, 60]);
});

test("a Retry-After past the retry period ends the attempts", () => {
  expect(listAttemptTimes(3600)).toEqual([0]);
});

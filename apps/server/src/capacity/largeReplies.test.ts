import { once } from "node:events";
import { Writable } from "node:stream";
import type { FastifyReply } from "fastify";
import { expect, onTestFinished, test, vi } from "vitest";
import { createLargeReplies } from "./largeReplies";

function setUpUnreadReply() {
  const largeReplies = createLargeReplies();
  const raw = new Writable();
  largeReplies.trackReply("a", { raw } as FastifyReply, "x".repeat(16 * 1024 * 1024));
  return { largeReplies, raw };
}

test("a key with 16 MB unread is refused", () => {
  const { largeReplies } = setUpUnreadReply();

  expect(() => largeReplies.assertBelowLimit("a")).toThrow("The limit is 16 MB");
});

test("another key is not refused", () => {
  const { largeReplies } = setUpUnreadReply();

  expect(() => largeReplies.assertBelowLimit("b")).not.toThrow();
});

test("a reply whose connection closed no longer counts", async () => {
  const { largeReplies, raw } = setUpUnreadReply();

  await once(raw.destroy(), "close");

  expect(() => largeReplies.assertBelowLimit("a")).not.toThrow();
});

test.each([
  { elapsedMs: 1999, expected: true },
  { elapsedMs: 2000, expected: false },
])("after $elapsedMs ms, an expensive reply is recent: $expected", ({ elapsedMs, expected }) => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const { largeReplies } = setUpUnreadReply();

  vi.advanceTimersByTime(elapsedMs);

  expect(largeReplies.hasRecentExpensiveReply("a")).toBe(expected);
});

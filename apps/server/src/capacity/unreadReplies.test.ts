import { once } from "node:events";
import { Writable } from "node:stream";
import type { FastifyReply } from "fastify";
import { expect, test } from "vitest";
import { createUnreadReplies } from "./unreadReplies";

function setUpUnreadReply() {
  const unreadReplies = createUnreadReplies();
  const raw = new Writable();
  unreadReplies.trackReply("a", { raw } as FastifyReply, "x".repeat(16 * 1024 * 1024));
  return { unreadReplies, raw };
}

test("a key with 16 MB unread is refused", () => {
  const { unreadReplies } = setUpUnreadReply();

  expect(() => unreadReplies.assertBelowLimit("a")).toThrow("The limit is 16 MB");
});

test("another key is not refused", () => {
  const { unreadReplies } = setUpUnreadReply();

  expect(() => unreadReplies.assertBelowLimit("b")).not.toThrow();
});

test("a reply whose connection closed no longer counts", async () => {
  const { unreadReplies, raw } = setUpUnreadReply();

  await once(raw.destroy(), "close");

  expect(() => unreadReplies.assertBelowLimit("a")).not.toThrow();
});

import { finished } from "node:stream";
import type { FastifyReply } from "fastify";
import { createBusyError } from "../common/errors";

const MAX_UNREAD_MEGABYTES = 16;
/** A shorter reply goes straight into the socket's buffer. */
const MIN_TRACKED_LENGTH = 64 * 1024;
/** A reply of this length takes about 10 ms to read, parse and serialize. */
const MIN_EXPENSIVE_LENGTH = 512 * 1024;
const RECENT_REPLY_MS = 2000;

export type LargeReplies = {
  trackReply(key: string, reply: FastifyReply, payload: unknown): void;
  /** Throws a 429 while the replies that `key` has not read exceed the limit. */
  assertBelowLimit(key: string): void;
  hasRecentExpensiveReply(key: string): boolean;
};

/** An import's report is JSON in a Buffer. */
function isTextOrJson(reply: FastifyReply, payload: unknown): payload is string | Buffer {
  if (!Buffer.isBuffer(payload)) return typeof payload === "string";
  return String(reply.getHeader("content-type")).startsWith("application/json");
}

/** A large JSON reply blocks the event loop, and then stays in memory until its client has read it. */
export function createLargeReplies(): LargeReplies {
  const byteCountsByKey = new Map<string, number>();
  const expiryTimersByKey = new Map<string, NodeJS.Timeout>();

  function recordExpensiveReply(key: string): void {
    clearTimeout(expiryTimersByKey.get(key));
    const timer = setTimeout(() => expiryTimersByKey.delete(key), RECENT_REPLY_MS);
    expiryTimersByKey.set(key, timer.unref());
  }

  function addBytes(key: string, byteCount: number): void {
    const total = (byteCountsByKey.get(key) ?? 0) + byteCount;
    if (total === 0) byteCountsByKey.delete(key);
    else byteCountsByKey.set(key, total);
  }

  return {
    trackReply(key, reply, payload) {
      if (!isTextOrJson(reply, payload) || payload.length < MIN_TRACKED_LENGTH) return;
      if (payload.length >= MIN_EXPENSIVE_LENGTH) recordExpensiveReply(key);
      const byteCount = Buffer.byteLength(payload);
      addBytes(key, byteCount);
      finished(reply.raw, () => addBytes(key, -byteCount));
    },
    hasRecentExpensiveReply: (key) => expiryTimersByKey.has(key),
    assertBelowLimit(key) {
      if ((byteCountsByKey.get(key) ?? 0) < MAX_UNREAD_MEGABYTES * 1024 * 1024) return;
      throw createBusyError({
        en: `Earlier replies are still downloading. The limit is ${MAX_UNREAD_MEGABYTES} MB at a time.`,
        "pt-BR": `Respostas anteriores ainda estão sendo baixadas. O limite é de ${MAX_UNREAD_MEGABYTES} MB por vez.`,
      });
    },
  };
}

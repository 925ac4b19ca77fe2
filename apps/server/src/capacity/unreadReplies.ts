import { finished } from "node:stream";
import type { FastifyReply } from "fastify";
import { createBusyError } from "../http/errors";

const MAX_UNREAD_MEGABYTES = 16;
/** A shorter reply goes straight into the socket's buffer. */
const MIN_TRACKED_LENGTH = 64 * 1024;

export type UnreadReplies = {
  trackReply(key: string, reply: FastifyReply, payload: unknown): void;
  /** Throws a 429 while the replies that `key` has not read exceed the limit. */
  assertBelowLimit(key: string): void;
};

/** A JSON reply stays in memory until its client has read it. */
export function createUnreadReplies(): UnreadReplies {
  const byteCountsByKey = new Map<string, number>();

  function addBytes(key: string, byteCount: number): void {
    const total = (byteCountsByKey.get(key) ?? 0) + byteCount;
    if (total === 0) byteCountsByKey.delete(key);
    else byteCountsByKey.set(key, total);
  }

  return {
    trackReply(key, reply, payload) {
      if (typeof payload !== "string" || payload.length < MIN_TRACKED_LENGTH) return;
      const byteCount = Buffer.byteLength(payload);
      addBytes(key, byteCount);
      finished(reply.raw, () => addBytes(key, -byteCount));
    },
    assertBelowLimit(key) {
      if ((byteCountsByKey.get(key) ?? 0) < MAX_UNREAD_MEGABYTES * 1024 * 1024) return;
      throw createBusyError(
        `Earlier replies are still downloading. The limit is ${MAX_UNREAD_MEGABYTES} MB at a time.`,
      );
    },
  };
}

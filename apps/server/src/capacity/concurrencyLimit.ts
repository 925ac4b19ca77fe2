import type { Localized } from "@rubrica/clinical/common";
import { createBusyError } from "../common/errors";

type ConcurrencyOptions = {
  maxPerKey: number;
  maxTotal?: number;
  /** After this long without a slot, the caller gets a 429 with `message`. */
  maxWaitMs: number;
  message: Localized;
};

type ReleaseSlot = () => void;

export type ConcurrencyLimit = {
  /** The caller must call the result exactly once. */
  acquireSlot(key: string): Promise<ReleaseSlot>;
  runInSlot<Result>(key: string, work: () => Promise<Result>): Promise<Result>;
};

type KeyState = { activeCount: number; waiters: Set<() => void> };

/** A semaphore for one process. Keys take turns, so one key's backlog delays no other key. */
export function createConcurrencyLimit(options: ConcurrencyOptions): ConcurrencyLimit {
  const { maxPerKey, maxTotal = Infinity, maxWaitMs, message } = options;
  /** In the order of their turns. */
  const statesByKey = new Map<string, KeyState>();
  let totalCount = 0;

  function takeFreeSlot(state: KeyState): boolean {
    if (state.activeCount >= maxPerKey || totalCount >= maxTotal) return false;
    state.activeCount += 1;
    totalCount += 1;
    return true;
  }

  function isIdle(state: KeyState): boolean {
    return state.activeCount === 0 && state.waiters.size === 0;
  }

  function releaseSlot(key: string, state: KeyState): void {
    state.activeCount -= 1;
    totalCount -= 1;
    statesByKey.delete(key);
    if (!isIdle(state)) statesByKey.set(key, state);

    for (const nextState of statesByKey.values()) {
      const [resumeWaiter] = nextState.waiters;
      if (resumeWaiter && takeFreeSlot(nextState)) return resumeWaiter();
    }
  }

  function waitForSlot(key: string, state: KeyState): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        state.waiters.delete(resumeWaiter);
        if (isIdle(state)) statesByKey.delete(key);
        reject(createBusyError(message));
      }, maxWaitMs);

      function resumeWaiter(): void {
        clearTimeout(timer);
        state.waiters.delete(resumeWaiter);
        resolve();
      }
      state.waiters.add(resumeWaiter);
    });
  }

  async function acquireSlot(key: string): Promise<ReleaseSlot> {
    const state = statesByKey.get(key) ?? { activeCount: 0, waiters: new Set() };
    statesByKey.set(key, state);
    if (!takeFreeSlot(state)) await waitForSlot(key, state);
    return () => releaseSlot(key, state);
  }

  return {
    acquireSlot,
    async runInSlot(key, work) {
      const release = await acquireSlot(key);
      try {
        return await work();
      } finally {
        release();
      }
    },
  };
}

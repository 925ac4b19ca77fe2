import type { Page } from "@playwright/test";

/** Counts taps from now on, except those on the PIN pad. Typing with `fill` makes none. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener(
      "pointerdown",
      ({ target }) => {
        if (!(target as Element).closest('[aria-label="PIN pad"]')) state.tapCount += 1;
      },
      { capture: true },
    );
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const SCAN_TIMEOUT_MS = 30_000;

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Polls, because a toast that is fading has a low contrast for a moment. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect.poll(() => findSeriousViolations(page), { timeout: SCAN_TIMEOUT_MS }).toEqual([]);
}

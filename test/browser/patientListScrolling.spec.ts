import type { Locator } from "@playwright/test";
import { createPatient } from "../support/records";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";

const PATIENT_COUNT = 30;
const SEARCH_COUNT = 6;

/** Jumps between the ends of the list around `row` at every frame, as a fling never rests. */
function startScrolling(row: Locator): Promise<void> {
  return row.evaluate((element) => {
    let scroller: Element = element;
    while (getComputedStyle(scroller).overflowY !== "auto") scroller = scroller.parentElement!;
    function scrollOnce(): void {
      scroller.scrollTop = scroller.scrollTop > 0 ? 0 : scroller.scrollHeight;
      requestAnimationFrame(scrollOnce);
    }
    scrollOnce();
  });
}

test("a search can shorten the patient list while it scrolls", async ({ page, account }) => {
  for (let index = 0; index < PATIENT_COUNT; index += 1)
    await createPatient(account, { name: index < 8 ? "Ana Teste" : "Rui Prado" });
  await signIn(page, account);
  await page.getByRole("tab", { name: "Patients" }).click();
  const searchField = page.getByPlaceholder(/^Name/);
  const otherRows = page.getByRole("button", { name: /^Rui Prado/ });
  await startScrolling(page.getByRole("button", { name: /^Ana Teste/ }).first());
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: 4 });

  for (let index = 0; index < SEARCH_COUNT; index += 1) {
    await searchField.fill("");
    await expect(otherRows).not.toHaveCount(0);
    await searchField.fill("Ana");
    await expect(otherRows).toHaveCount(0);
  }

  await expect(page.getByRole("button", { name: /^Ana Teste/ }).first()).toBeVisible();
});

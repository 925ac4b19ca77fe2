import { expectAccessible } from "./support/accessibility";
import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await page.getByRole("button", { name: "Decision support" }).click();
});

test("a brand's look-up shows its ingredient's facts and rules", async ({ page }) => {
  await page.getByRole("textbox", { name: "Drug name" }).fill("marev");
  await page.getByRole("button", { name: "Marevan" }).click();

  await expect(page.getByText("C19H16O4")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Warfarin" })).toBeVisible();
  await expect(page.getByText("For pain, prefer paracetamol.")).toBeVisible();
  await expectAccessible(page);
});

test("an unknown name has no facts and is not checked", async ({ page }) => {
  await page.getByRole("textbox", { name: "Drug name" }).fill("Zorbamine");
  await page.getByRole("button", { name: "Look up" }).click();

  await expect(page.getByText("No facts available")).toBeVisible();
  await expect(page.getByText("Not checked")).toBeVisible();
});

test("a failed look-up offers a retry, and does not say that there are no facts", async ({
  page,
}) => {
  await page.route("**/facts?*", (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await page.getByRole("textbox", { name: "Drug name" }).fill("Warfarin");
  await page.getByRole("button", { name: "Look up" }).click();

  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await expect(page.getByText("No facts available")).toHaveCount(0);
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("C19H16O4")).toBeVisible();
});

test("a list of drugs is checked against each other", async ({ page }) => {
  await page.getByRole("tab", { name: "Check a list" }).click();
  for (const drugName of ["Sinvastatina 20mg", "Klaricid"]) {
    await page.getByRole("textbox", { name: "Drugs" }).fill(drugName);
    await page.getByRole("button", { name: "Add drug" }).click();
  }

  await expect(page.getByRole("alert")).toContainText("rhabdomyolysis");
  await expectAccessible(page);
});

test("two drugs typed as one entry are checked against each other", async ({ page }) => {
  await page.getByRole("tab", { name: "Check a list" }).click();
  await page.getByRole("textbox", { name: "Drugs" }).fill("clopidogrel, omeprazole");
  await page.getByRole("button", { name: "Add drug" }).click();

  await expect(page.getByRole("alert")).toContainText(/interaction.*clopidogrel/i);
});

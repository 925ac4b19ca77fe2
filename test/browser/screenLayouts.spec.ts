import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { getKindDefinition, KIND_CATALOG } from "@rubrica/clinical/generalDocuments";
import { ROOT_DIRECTORY } from "../../dev/environment";
import type { TestAccount } from "../support/apiClient";
import { findEnglishWords } from "../support/findEnglishWords";
import { expectAccessible } from "./support/accessibility";
import { signUpAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  findLayoutProblems,
  findTruncatedPlaceholders,
  findTruncatedTexts,
  measureScrolledHeight,
  readScreenText,
  waitUntilSettled,
} from "./support/layout";
import { TOURS, type Step } from "./support/screenTours";

const PHONE_HEIGHT = 844;
const NARROW_VIEWPORT = { width: 320, height: PHONE_HEIGHT };
const MAX_PICTURE_HEIGHT = 4000;
const NAVIGATION_DIRECTORY = join(ROOT_DIRECTORY, "apps/mobile/src/navigation");

const LONG_PROFILE = {
  name: "Maximiliano Bartolomeu de Albuquerque Figueiredo Neto",
  specialty: "Otorrinolaringologia e cirurgia cervicofacial",
};

// A name, a row's summary or a document's default title may be shortened. A label may not.
const RECORD_TEXTS = [
  "Retorno ao esporte",
  "Total / Apenas",
  "Maria Auxiliadora",
  "Maximiliano",
  "Valsartana",
  "3 dias de afastamento",
];
const PRINTED_TITLES = KIND_CATALOG.map(({ kind }) => getKindDefinition(kind).title["pt-BR"]);

/** Alike in both languages: a language's name, PubChem's IUPAC name, and a typed merge field. */
const UNTRANSLATED_PATTERN =
  /English|carboxylic acid|\{\{(patient\.\w+|professional\.\w+|today)\}\}/g;

const softExpect = expect.configure({ soft: true, timeout: 3000 });

async function runStep(page: Page, account: TestAccount, step: Step): Promise<unknown> {
  if (typeof step !== "string") return step(page, account);
  const name = new RegExp(`^(${step})`);
  return page
    .getByRole("button", { name })
    .or(page.getByRole("tab", { name }))
    .or(page.getByRole("radio", { name }))
    .or(page.getByRole("checkbox", { name }))
    .first()
    .click();
}

/** Checks the layout in a viewport of that size, and saves a picture. */
async function expectScreenToFit(
  page: Page,
  stopName: string,
  width: number,
  height = PHONE_HEIGHT,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await waitUntilSettled(page);
  await softExpect.poll(() => findLayoutProblems(page), `${stopName} at ${width}`).toEqual([]);
  await page.screenshot({ path: test.info().outputPath(`${stopName}-${width}.png`) });
}

async function findTruncatedLabels(page: Page): Promise<string[]> {
  const texts = await findTruncatedTexts(page);
  const placeholders = await findTruncatedPlaceholders(page);
  return [
    ...texts.filter((text) => !RECORD_TEXTS.some((recordText) => text.includes(recordText))),
    ...placeholders.filter((placeholder) => !PRINTED_TITLES.includes(placeholder)),
  ];
}

async function walkTour(
  page: Page,
  account: TestAccount,
  tour: Record<string, Step[]>,
  checkStop: (stopName: string) => Promise<void>,
): Promise<void> {
  test.slow();
  for (const [stopName, steps] of Object.entries(tour)) {
    await test.step(stopName, async () => {
      for (const step of steps) await runStep(page, account, step);
      await waitUntilSettled(page);
      await checkStop(stopName);
    });
  }
}

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`the ${tourName} screens fit every phone width and are accessible`, async ({ page }) => {
    await walkTour(page, await signUpAccount(LONG_PROFILE), tour, async (stopName) => {
      for (const width of [430, 390, 320]) await expectScreenToFit(page, stopName, width);
      await expectAccessible(page);
    });
  });

  test.describe("in Portuguese", () => {
    test.use({ locale: "pt-BR", viewport: NARROW_VIEWPORT });

    test(`the ${tourName} screens fit 320 points and show no English`, async ({ page }) => {
      const account = await signUpAccount({ ...LONG_PROFILE, documentLanguage: "pt-BR" });
      await walkTour(page, account, tour, async (stopName) => {
        // A taller viewport mounts every row of a list, and shows the whole screen in its picture.
        const contentHeight = PHONE_HEIGHT + (await measureScrolledHeight(page));
        await expectScreenToFit(page, stopName, 320, Math.min(contentHeight, MAX_PICTURE_HEIGHT));
        const text = (await readScreenText(page)).replace(UNTRANSLATED_PATTERN, "");
        softExpect(text, stopName).not.toBe("");
        softExpect(findEnglishWords(text), `English in ${stopName}`).toEqual([]);
        softExpect(await findTruncatedLabels(page), `Truncated in ${stopName}`).toEqual([]);
        await page.setViewportSize(NARROW_VIEWPORT);
      });
    });
  });
}

test("the tours stop at every route", () => {
  const routeNames = readdirSync(NAVIGATION_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".tsx"))
    .map((path) => readFileSync(join(NAVIGATION_DIRECTORY, path), "utf8"))
    .flatMap((source) => source.match(/(?<=\.Screen\s+name=")\w+/g) ?? []);
  const visitedNames = Object.values(TOURS)
    .flatMap(Object.keys)
    .map((stopName) => stopName.split(",")[0]);

  // "Tabs" is the tab navigator, not a screen.
  expect(routeNames.filter((name) => !visitedNames.includes(name))).toEqual(["Tabs"]);
});

import { expect, type Locator, type Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = "[role=button], [role=tab], [role=radio], [role=checkbox]";
const TEXT_SELECTOR = "[dir=auto]";
const SHEET_SELECTOR = "[aria-modal=true]";

/** Leaves out the screens below the current one, which the navigator marks `aria-hidden`. */
function getShownElements(page: Page, selector: string): Locator {
  return page.locator(`:is(${selector}):not([aria-hidden=true], [aria-hidden=true] *):visible`);
}

function findSmallTargets(page: Page): Promise<string[]> {
  return getShownElements(page, CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize;
        })
        .map((control) => `Small target: ${control.ariaLabel}`),
    MIN_TARGET_SIZE,
  );
}

function findOverflowingTexts(page: Page): Promise<string[]> {
  return getShownElements(page, TEXT_SELECTOR).evaluateAll((texts) => {
    function isInHorizontalScroller(element: Element | null): boolean {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowX === "auto" ||
        isInHorizontalScroller(element.parentElement)
      );
    }

    function crossesScreenSide(text: Element): boolean {
      const { left, right } = text.getBoundingClientRect();
      return (left < 0 || right > innerWidth) && !isInHorizontalScroller(text.parentElement);
    }

    // A browser lets a long word run into the padding, where a phone breaks the word.
    function isWiderThanParent(text: Element): boolean {
      const { paddingLeft, paddingRight } = getComputedStyle(text.parentElement!);
      const padding = parseFloat(paddingLeft) + parseFloat(paddingRight);
      return text.clientWidth + padding > text.parentElement!.clientWidth + 1;
    }

    return texts
      .filter((text) => crossesScreenSide(text) || isWiderThanParent(text))
      .map((text) => `Overflowing text: ${text.textContent}`);
  });
}

function findBrokenWords(page: Page): Promise<string[]> {
  return getShownElements(page, TEXT_SELECTOR).evaluateAll((texts) =>
    texts
      .flatMap((text) => [...text.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/(?<![\w@./-])\p{L}+(?![\w@])/gu)].flatMap(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
          return lineTops.size > 1 ? [`Broken word: ${word}`] : [];
        }),
      ),
  );
}

/** Lists targets under 44 points, text wider than its box or the screen, and broken words. */
export async function findLayoutProblems(page: Page): Promise<string[]> {
  const finders = [findSmallTargets, findOverflowingTexts, findBrokenWords];
  return (await Promise.all(finders.map((findProblems) => findProblems(page)))).flat();
}

/** Lists the texts that end in an ellipsis. */
export function findTruncatedTexts(page: Page): Promise<string[]> {
  return getShownElements(page, TEXT_SELECTOR).evaluateAll((texts) =>
    texts
      .filter((text) => getComputedStyle(text).textOverflow === "ellipsis")
      .filter(
        (text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 4,
      )
      .map((text) => text.textContent),
  );
}

export function findTruncatedPlaceholders(page: Page): Promise<string[]> {
  return getShownElements(page, "input:placeholder-shown").evaluateAll(
    (inputs: HTMLInputElement[]) => {
      const canvas = new OffscreenCanvas(1, 1).getContext("2d")!;
      return inputs
        .filter((input) => {
          canvas.font = getComputedStyle(input).font;
          return canvas.measureText(input.placeholder).width > input.clientWidth;
        })
        .map((input) => input.placeholder);
    },
  );
}

/** Every text, value, placeholder and accessible name of the screen, one a line. */
export function readScreenText(page: Page): Promise<string> {
  const selector = `${TEXT_SELECTOR}, input, textarea, [aria-label], [alt]`;
  return getShownElements(page, selector).evaluateAll((elements) =>
    elements
      .flatMap((element) => [
        ...["aria-label", "aria-valuetext", "alt", "placeholder"].map((name) =>
          element.getAttribute(name),
        ),
        element.matches("[dir]") && ("value" in element ? element.value : element.textContent),
      ])
      .filter(Boolean)
      .join("\n"),
  );
}

/** The height that the open sheet, or else the screen, needs beyond the viewport. */
export async function measureScrolledHeight(page: Page): Promise<number> {
  const hasSheet = (await page.locator(SHEET_SELECTOR).count()) > 0;
  return getShownElements(page, hasSheet ? `${SHEET_SELECTOR} div` : "div").evaluateAll(
    (elements) =>
      Math.max(
        0,
        ...elements
          .filter((element) => getComputedStyle(element).overflowY === "auto")
          .map((element) => element.scrollHeight - element.clientHeight),
      ),
  );
}

/** Waits for the screen to load, and for its sheet to stop moving. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  for (const sheet of await page.locator(SHEET_SELECTOR).all()) {
    await expect(sheet.getByRole("heading").first()).toBeInViewport();
    await sheet.getByRole("heading").first().hover();
  }
}

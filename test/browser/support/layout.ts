import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;

/** Lists visible touch targets under 44 points, and text that crosses the side of the screen. */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    function isInHorizontalScroller(element: Element | null): boolean {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowX === "auto" ||
        isInHorizontalScroller(element.parentElement)
      );
    }

    function listVisibleElements(selector: string) {
      return [...document.querySelectorAll(selector)].filter(
        (element) =>
          !element.closest("[aria-hidden=true]") &&
          element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
      );
    }

    const smallTargets = listVisibleElements(
      "[role=button], [role=tab], [role=radio], [role=checkbox]",
    ).filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < minTargetSize;
    });
    const clippedTexts = listVisibleElements("[dir=auto]").filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < 0 || right > innerWidth) && !isInHorizontalScroller(element.parentElement);
    });
    return [
      ...smallTargets.map((element) => `Small target at ${innerWidth}: ${element.ariaLabel}`),
      ...clippedTexts.map((element) => `Clipped text at ${innerWidth}: ${element.textContent}`),
    ];
  }, MIN_TARGET_SIZE);
}

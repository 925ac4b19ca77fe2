import type { Page } from "@playwright/test";

// The callbacks of `evaluate` run in the page. The DOM's types are not part of this project.
type PageElement = {
  textContent: string;
  contains(other: PageElement | null): boolean;
  getBoundingClientRect(): { x: number; y: number };
};
declare const window: {
  document: {
    querySelectorAll(selector: string): Iterable<PageElement>;
    elementFromPoint(x: number, y: number): PageElement | null;
  };
  requestAnimationFrame(callback: () => void): void;
};

/**
 * Starts watching for the next frame that holds the heading `title`. The returned function resolves
 * to that frame's visible texts, each with its position.
 */
export async function watchFrameTexts(page: Page, title: string): Promise<() => Promise<string[]>> {
  const frame = await page.evaluateHandle((expectedTitle) => {
    const { document } = window;
    const texts = (async () => {
      do await new Promise<void>((resolve) => window.requestAnimationFrame(resolve));
      while (
        ![...document.querySelectorAll("[role=heading]")].some(
          ({ textContent }) => textContent === expectedTitle,
        )
      );
      return [...document.querySelectorAll("div[dir], [role=heading]")].flatMap((element) => {
        const { x, y } = element.getBoundingClientRect();
        const isVisible = element.contains(document.elementFromPoint(x + 1, y + 1));
        return isVisible ? `${element.textContent} at ${x}, ${y}` : [];
      });
    })();
    return { texts };
  }, title);
  return () => frame.evaluate(({ texts }) => texts);
}

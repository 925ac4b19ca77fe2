import { expect, type Page } from "@playwright/test";
import { enterPin } from "./accounts";

const ALL_URLS = "**/*";
/** The app stores typed text within this time. */
const MAX_WRITE_DELAY_MS = 1000;

/** Fails every API call but still serves the app's files, so that it can restart while offline. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(ALL_URLS, (route) =>
    route.request().resourceType() === "xhr" ? route.abort() : route.fallback(),
  );
}

export async function reconnectApi(page: Page): Promise<void> {
  await page.unroute(ALL_URLS);
}

/** The server handles the next request to `urlPattern`, but its response never arrives. */
export async function loseNextResponse(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

/** Chooses the kind of phone that the stand-in simulates. Call it before the app opens. */
export async function setDeviceLock(page: Page, kind: "biometrics" | "none"): Promise<void> {
  await page.addInitScript((lockKind) => localStorage.setItem("deviceLock", lockKind), kind);
}

/** Passes the next biometric or passcode prompt. Playwright refuses any other. */
export function passNextDevicePrompt(page: Page): void {
  page.once("dialog", (dialog) => void dialog.accept());
}

/** For a restart with an editor open. Unlike a phone, a reload does not wait for the last write. */
export async function waitUntilTypingIsStored(page: Page): Promise<void> {
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    MAX_WRITE_DELAY_MS,
  );
}

/** A cold start, unlocked with the PIN, ending on Home. */
export async function restartApp(page: Page, pin: string): Promise<void> {
  await page.reload();
  await enterPin(page, pin);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** A cold start after `disconnectApi`, unlocked with the phone's passcode, ending on Home. */
export async function restartAppOffline(page: Page): Promise<void> {
  await page.reload();
  passNextDevicePrompt(page);
  await page.getByRole("button", { name: "Unlock" }).click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

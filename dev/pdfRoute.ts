import { chromium, type Browser } from "@playwright/test";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import { pdfSourceSchema } from "@rubrica/clinical/printouts";
import type { FastifyPluginAsync } from "fastify";
import { z } from "zod";
import { printWithFooters } from "../apps/mobile/src/services/printWithFooters";
import { ApiError } from "../apps/server/src/common/errors";
import { findChromium } from "./chromium";

/** A PDF source prints as on a phone, and `html` alone as from a browser's print dialog. */
const bodySchema = z.union([pdfSourceSchema, pdfSourceSchema.pick({ html: true })]);

async function launchChromium(): Promise<Browser> {
  try {
    return await chromium.launch({
      executablePath: findChromium(),
      // The dev entry handles these signals, and closes the browser through `onClose`.
      handleSIGINT: false,
      handleSIGTERM: false,
    });
  } catch {
    const message = {
      en: "The browser preview makes PDFs with Chromium. Install it, or set CHROMIUM_PATH.",
      "pt-BR":
        "No navegador, os PDFs são gerados pelo Chromium. Instale-o ou defina CHROMIUM_PATH.",
    };
    throw new ApiError(503, { code: "chromium_unavailable", message });
  }
}

async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route("**/*", (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

/** Stands in for expo-print in the browser preview. Chromium starts at the first request. */
export const pdfRoute: FastifyPluginAsync = async (app) => {
  let pendingBrowser: Promise<Browser> | undefined;

  app.post<{ Body: z.infer<typeof bodySchema> }>(
    "/dev/pdf",
    { bodyLimit: MAX_FILE_BYTES, schema: { hide: true, body: bodySchema } },
    async ({ body }, reply) => {
      pendingBrowser ??= launchChromium();
      const browser = await pendingBrowser;
      const pdf =
        "footerText" in body
          ? await printWithFooters(body, (html) => printHtml(browser, html))
          : await printHtml(browser, body.html);
      return reply.type("application/pdf").send(Buffer.from(pdf));
    },
  );

  app.addHook("onClose", async () => {
    const browser = await pendingBrowser?.catch(() => null);
    await browser?.close();
  });
};

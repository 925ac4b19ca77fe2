import {
  createPdfFileName,
  formatFooterText,
  type PdfSource,
  type Printout,
} from "@rubrica/clinical/printouts";
import QRCode from "qrcode";
import { getImageDataUri } from "../account/images";
import type { Tenant } from "../db/tenantScope";
import { renderHtmlPage, type HtmlPage } from "./htmlPage";
import { PrintoutArticle, type PrintoutImages } from "./PrintoutArticle";
import { createPrintoutStylesheet } from "./stylesheets";

async function createQrCodeDataUri(url: string): Promise<string> {
  // The page layout supplies the quiet zone.
  const svg = await QRCode.toString(url, { type: "svg", margin: 0 });
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString("base64")}`;
}

async function loadImages(
  tenant: Tenant,
  { letterhead, issuer, issuance }: Printout,
): Promise<PrintoutImages> {
  // A printout without an issuance was not signed, so it must not carry the signature image.
  const signatureUrl = issuance && issuer.signatureImageUrl;
  const [logo, signature, qrCode] = await Promise.all([
    letterhead.logoUrl && getImageDataUri(tenant, letterhead.logoUrl),
    signatureUrl && getImageDataUri(tenant, signatureUrl),
    issuance && createQrCodeDataUri(issuance.verificationUrl),
  ]);
  return { logo, signature, qrCode };
}

export async function buildPrintoutPage(tenant: Tenant, printout: Printout): Promise<HtmlPage> {
  const images = await loadImages(tenant, printout);
  return {
    language: printout.language,
    title: printout.title,
    stylesheet: createPrintoutStylesheet(printout.language, formatFooterText(printout)),
    content: <PrintoutArticle printout={printout} images={images} />,
  };
}

export async function renderPdfSource(tenant: Tenant, printout: Printout): Promise<PdfSource> {
  return {
    html: renderHtmlPage(await buildPrintoutPage(tenant, printout)),
    fileName: createPdfFileName(printout),
    footerText: formatFooterText(printout),
    language: printout.language,
  };
}

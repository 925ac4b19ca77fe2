import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { getAttachmentPath } from "@rubrica/clinical/attachments";
import sharp from "sharp";
import type { TestAccount } from "./apiClient";
import { createPatient } from "./records";

const UPLOADER_COUNT = 2;
const UPLOAD_INTERVAL_MS = 500;

export type MixedLoad = {
  /** Downloads its archive. */
  archiveAccount: TestAccount;
  /** Uploads `photo` to a new patient. */
  uploadAccount: TestAccount;
  photo: Buffer;
  /** A very large photo gets a 429 when an import outlasts its wait. */
  allowsBusyUploads?: boolean;
};

/** A phone camera's 12 megapixels, held upright. The noise gives it a real photo's size in bytes. */
export function createCameraPhoto(): Promise<Buffer> {
  const noise = { type: "gaussian", mean: 128, sigma: 8 } as const;
  return sharp({ create: { width: 4032, height: 3024, channels: 3, background: "gray", noise } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Its decoding takes as much memory as the server accepts. */
export function createLargestPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 3160, height: 3160, channels: 3, background: "gray" } })
    .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
    .toBuffer();
}

/** Runs `work` while archives and photo uploads repeat. Throws if any of them is refused. */
export async function runUnderMixedLoad<Result>(
  { archiveAccount, uploadAccount, photo, allowsBusyUploads }: MixedLoad,
  work: () => Promise<Result>,
): Promise<Result> {
  const patient = await createPatient(uploadAccount);
  let isRunning = true;

  async function uploadPhoto(): Promise<void> {
    const path = getAttachmentPath(patient.id, randomUUID());
    const headers = { "content-type": "image/jpeg" };
    const { status } = await uploadAccount.request("PUT", path, photo, headers);
    const isAllowed = status === 200 || (status === 429 && allowsBusyUploads);
    if (!isAllowed) throw new Error(`Photo upload returned ${status}`);
    await sleep(UPLOAD_INTERVAL_MS);
  }

  async function repeatRequest(sendRequest: () => Promise<unknown>): Promise<void> {
    while (isRunning) await sendRequest();
  }

  const [result] = await Promise.all([
    work().finally(() => (isRunning = false)),
    repeatRequest(() => archiveAccount.get("/me/archive")),
    ...Array.from({ length: UPLOADER_COUNT }, () => repeatRequest(uploadPhoto)),
  ]);
  return result;
}

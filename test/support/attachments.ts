import { randomUUID } from "node:crypto";
import { getAttachmentPath } from "@rubrica/clinical/attachments";
import type { AttachmentHistoryEntry } from "@rubrica/clinical/history";
import sharp, { type Sharp } from "sharp";
import type { ApiClient, ApiResponse } from "./apiClient";

type UploadOptions = {
  id?: string;
  title?: string;
  date?: string;
  teeth?: string;
  answersId?: string;
};

export function createPlainImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

/** The declared type is the same for any `content`, because the server ignores it. */
export function requestUpload(
  client: ApiClient,
  patientId: string,
  content: Buffer,
  { id = randomUUID(), ...query }: UploadOptions = {},
): Promise<ApiResponse<AttachmentHistoryEntry>> {
  const url = `${getAttachmentPath(patientId, id)}?${new URLSearchParams(query)}`;
  return client.request("PUT", url, content, { "content-type": "image/jpeg" });
}

/** Uploads a small photo unless `content` is given. */
export async function createAttachment(
  client: ApiClient,
  patientId: string,
  { content, ...options }: UploadOptions & { content?: Buffer } = {},
): Promise<AttachmentHistoryEntry> {
  const file = content ?? (await createPlainImage().jpeg().toBuffer());
  const { status, body } = await requestUpload(client, patientId, file, options);
  if (status !== 200) throw new Error(`Upload returned ${status}: ${JSON.stringify(body)}`);
  return body;
}

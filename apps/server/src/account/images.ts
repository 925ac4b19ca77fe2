import { sql } from "kysely";
import { createNotFoundError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { findSmallFile } from "../files/queries";

const IMAGE_URL_PREFIX = "/images/";
const IMAGE_MEDIA_TYPES = ["image/png", "image/jpeg"];

export function toImageUrl(imageId: string | null): string | null {
  return imageId && IMAGE_URL_PREFIX + imageId;
}

/**
 * Held until the transaction ends. Issuing takes it shared and replacing an image exclusive, so an
 * image cannot be deleted between being read from the profile and being referenced by a document.
 */
export async function lockProfileImages(
  tenant: Tenant,
  mode: "shared" | "exclusive",
): Promise<void> {
  const lockFunction =
    mode === "shared" ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  const lockName = `profile_images:${tenant.professionalId}`;
  await sql`SELECT ${lockFunction}(hashtextextended(${lockName}, 0))`.execute(tenant.db);
}

export async function getImageDataUriById(tenant: Tenant, imageId: string): Promise<string> {
  const image = await findSmallFile(tenant, imageId, IMAGE_MEDIA_TYPES);
  if (!image) throw createNotFoundError("image");
  return `data:${image.mediaType};base64,${image.content.toString("base64")}`;
}

/** `imageUrl` is a path from `toImageUrl`, as stored in a printout. */
export function getImageDataUri(tenant: Tenant, imageUrl: string): Promise<string> {
  return getImageDataUriById(tenant, imageUrl.slice(IMAGE_URL_PREFIX.length));
}

import { createNotFoundError } from "../common/errors";
import { acquireAdvisoryLock, type LockMode } from "../db/advisoryLock";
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
export function lockProfileImages(tenant: Tenant, mode: LockMode): Promise<void> {
  return acquireAdvisoryLock(tenant.db, `profile_images:${tenant.professionalId}`, mode);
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

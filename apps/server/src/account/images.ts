import type { Tenant } from "../db/tenantScope";
import { createNotFoundError } from "../http/errors";

const IMAGE_URL_PREFIX = "/images/";

export function toImageUrl(imageId: string | null): string | null {
  return imageId && IMAGE_URL_PREFIX + imageId;
}

export async function getImageDataUriById(tenant: Tenant, imageId: string): Promise<string> {
  const image = await tenant.db
    .selectFrom("images")
    .select(["media_type", "content"])
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", imageId)
    .executeTakeFirst();
  if (!image) throw createNotFoundError("image");
  return `data:${image.media_type};base64,${image.content.toString("base64")}`;
}

/** `imageUrl` is a path from `toImageUrl`, as stored in a printout. */
export function getImageDataUri(tenant: Tenant, imageUrl: string): Promise<string> {
  return getImageDataUriById(tenant, imageUrl.slice(IMAGE_URL_PREFIX.length));
}

import { sql } from "kysely";
import type { Tenant } from "../db/tenantScope";
import { createNotFoundError } from "../http/errors";

const IMAGE_URL_PREFIX = "/images/";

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

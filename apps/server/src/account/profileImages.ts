import { randomUUID } from "node:crypto";
import type { ProfileImageKind } from "@rubrica/clinical/accounts";
import type { Tenant } from "../db/tenantScope";
import { lockProfileImages } from "./images";
import type { NormalizedImage } from "./normalizeImage";
import { getProfessionalRow, updateProfessionalRow, type ProfessionalRow } from "./professionals";

/** The same column names exist in `professionals` and `documents`. */
const IMAGE_COLUMNS = { logo: "logo_image_id", signature: "signature_image_id" } as const;

async function insertImage(tenant: Tenant, image: NormalizedImage): Promise<string> {
  const id = randomUUID();
  await tenant.db
    .insertInto("images")
    .values({
      professional_id: tenant.professionalId,
      id,
      media_type: image.mediaType,
      content: image.content,
    })
    .execute();
  return id;
}

async function deleteImageUnlessIssued(
  tenant: Tenant,
  kind: ProfileImageKind,
  imageId: string,
): Promise<void> {
  const referringDocuments = tenant.db
    .selectFrom("documents")
    .select("id")
    .where("professional_id", "=", tenant.professionalId)
    .where(IMAGE_COLUMNS[kind], "=", imageId);
  await tenant.db
    .deleteFrom("images")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", imageId)
    .where(({ not, exists }) => not(exists(referringDocuments)))
    .execute();
}

/** A null `image` removes the current one. */
export async function replaceProfileImage(
  tenant: Tenant,
  kind: ProfileImageKind,
  image: NormalizedImage | null,
): Promise<ProfessionalRow> {
  const column = IMAGE_COLUMNS[kind];
  await lockProfileImages(tenant, "exclusive");
  const previousImageId = (await getProfessionalRow(tenant))[column];

  const imageId = image && (await insertImage(tenant, image));
  const row = await updateProfessionalRow(tenant, { [column]: imageId });
  if (previousImageId) await deleteImageUnlessIssued(tenant, kind, previousImageId);
  return row;
}

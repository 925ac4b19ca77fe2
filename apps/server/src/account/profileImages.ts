import type { ProfileImageKind } from "@rubrica/clinical/accounts";
import type { Tenant } from "../db/tenantScope";
import { insertSmallFile, type FileContent } from "../files/queries";
import { lockProfileImages } from "./images";
import { getProfessionalRow, updateProfessionalRow, type ProfessionalRow } from "./professionals";

/** The same column names exist in `professionals` and `documents`. */
const IMAGE_COLUMNS = { logo: "logo_image_id", signature: "signature_image_id" } as const;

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
    .deleteFrom("files")
    .where("professional_id", "=", tenant.professionalId)
    .where("id", "=", imageId)
    .where(({ not, exists }) => not(exists(referringDocuments)))
    .execute();
}

/** A null `image` removes the current one. */
export async function replaceProfileImage(
  tenant: Tenant,
  kind: ProfileImageKind,
  image: FileContent | null,
): Promise<ProfessionalRow> {
  const column = IMAGE_COLUMNS[kind];
  await lockProfileImages(tenant, "exclusive");
  const previousImageId = (await getProfessionalRow(tenant))[column];

  const imageId = image && (await insertSmallFile(tenant, image));
  const row = await updateProfessionalRow(tenant, { [column]: imageId });
  if (previousImageId) await deleteImageUnlessIssued(tenant, kind, previousImageId);
  return row;
}

import type { Issuer } from "@rubrica/clinical/printouts";
import type { Tenant } from "../db/tenantScope";
import { lockProfileImages } from "./images";
import { getProfessionalRow, toIssuer } from "./professionals";

type IssuerWithImageIds = Issuer & { logoImageId: string | null; signatureImageId: string | null };

export async function getIssuer(tenant: Tenant): Promise<IssuerWithImageIds> {
  await lockProfileImages(tenant, "shared");
  const row = await getProfessionalRow(tenant);
  return {
    ...toIssuer(row),
    logoImageId: row.logo_image_id,
    signatureImageId: row.signature_image_id,
  };
}

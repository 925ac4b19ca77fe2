import { idSchema, type Language } from "@rubrica/clinical/common";
import { listStarterTemplates, type TemplateChoice } from "@rubrica/clinical/templates";
import { createNotFoundError, createValidationError } from "../common/errors";
import type { Tenant } from "../db/tenantScope";
import { getTemplate } from "../templates/queries";

/** Throws unless each id names a starter template or one of the tenant's general templates. */
export async function getProtocolTemplates(
  tenant: Tenant,
  templateIds: string[],
  language: Language,
): Promise<TemplateChoice[]> {
  const starterTemplates = listStarterTemplates(language);
  const templates: TemplateChoice[] = [];
  for (const id of templateIds) {
    const starterTemplate = starterTemplates.find((starter) => starter.id === id);
    if (!starterTemplate && !idSchema.safeParse(id).success) throw createNotFoundError("template");
    templates.push(starterTemplate ?? (await getTemplate(tenant, id)));
  }
  if (templates.some((template) => template.body.type !== "other")) {
    throw createValidationError({
      templateIds: {
        en: "A protocol lists only templates of general documents.",
        "pt-BR": "Um protocolo só aceita modelos de documentos gerais.",
      },
    });
  }
  return templates;
}

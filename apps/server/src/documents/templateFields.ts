import { normalizeBody, type DocumentBody } from "@rubrica/clinical/documents";
import type { Tenant } from "../db/tenantScope";
import { getTemplate } from "../templates/queries";
import type { DraftContent } from "./draftContent";

/**
 * A draft that takes a template copies its name and its blanks' definitions, unless `request` has
 * its own. The name goes when the draft leaves the template or changes its kind.
 */
export async function copyTemplateFields(
  tenant: Tenant,
  content: DraftContent,
  request: Partial<DocumentBody>,
  storedContent?: DraftContent,
): Promise<DraftContent> {
  const { body, templateId } = content;
  const isTemplateChanged = templateId !== (storedContent?.templateId ?? null);
  const isKindChanged = storedContent !== undefined && body.kind !== storedContent.body.kind;
  if (!isTemplateChanged && !isKindChanged) return content;

  const template = isTemplateChanged && templateId ? await getTemplate(tenant, templateId) : null;
  const source = template?.type === body.type && template.body.kind === body.kind ? template : null;
  return {
    ...content,
    body: normalizeBody({
      ...body,
      ...(request.templateName === undefined && { templateName: source?.name }),
      ...(request.blanks === undefined && source?.body.blanks && { blanks: source.body.blanks }),
    }),
  };
}

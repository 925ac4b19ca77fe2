import { createEmptyBody } from "@rubrica/clinical/documents";
import { isStarterTemplateId } from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { TemplateForm } from "../../features/templates/components/TemplateForm";
import type { MainScreenProps } from "../../types/navigation";

export function TemplateEditorScreen({
  route: { params },
}: MainScreenProps<"TemplateEditor">): ReactElement {
  if ("choice" in params) {
    const body = createEmptyBody(params.choice.type, params.choice.kind);
    return <TemplateForm initialValues={{ name: "", body }} />;
  }
  if ("initialBody" in params) {
    return (
      <TemplateForm copiedFrom="document" initialValues={{ name: "", body: params.initialBody }} />
    );
  }
  const { template } = params;
  return isStarterTemplateId(template.id) ? (
    <TemplateForm copiedFrom="starter" initialValues={template} />
  ) : (
    <TemplateForm templateId={template.id} initialValues={template} />
  );
}

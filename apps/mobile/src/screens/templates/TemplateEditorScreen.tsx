import { createEmptyBody } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { TemplateForm } from "../../features/templates/components/TemplateForm";
import type { MainScreenProps } from "../../types/navigation";

export function TemplateEditorScreen({
  route: { params },
}: MainScreenProps<"TemplateEditor">): ReactElement {
  if ("choice" in params) {
    const { choice, isPinned = false } = params;
    const body = createEmptyBody(choice.type, choice.kind);
    return <TemplateForm initialValues={{ name: "", isPinned, body }} />;
  }
  if ("review" in params) {
    const { review } = params;
    return (
      <TemplateForm
        review={review}
        initialValues={{ name: "", isPinned: false, body: review.body }}
      />
    );
  }
  const { template } = params;
  // The key restarts the form when a save conflict opens the newer revision.
  return "revision" in template ? (
    <TemplateForm key={template.revision} version={template} initialValues={template} />
  ) : (
    <TemplateForm isStarterCopy initialValues={{ ...template, isPinned: false }} />
  );
}

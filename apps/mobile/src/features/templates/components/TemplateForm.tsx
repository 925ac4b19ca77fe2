import { joinParts } from "@rubrica/clinical/common";
import type { DocumentBody } from "@rubrica/clinical/documents";
import {
  getBodyTypeLabel,
  validateTemplate,
  type CreateTemplateRequest,
  type TemplateFields,
} from "@rubrica/clinical/templates";
import { useCallback, type ReactElement } from "react";
import { AlertCard } from "../../../components/AlertCard";
import { Card } from "../../../components/Card";
import { TextField } from "../../../components/TextField";
import { BodyEditor } from "../../editors/components/BodyEditor";
import { useProtocols } from "../../protocols/hooks/useProtocols";
import {
  useCreateTemplateMutation,
  useDeleteTemplateMutation,
  useUpdateTemplateMutation,
} from "../api";
import { useEditedValues } from "../hooks/useEditedValues";
import { useRecordSave } from "../hooks/useRecordSave";
import { RecordEditorFrame } from "./RecordEditorFrame";
import { StarterNotice } from "./StarterNotice";

type Props = {
  /** Absent for a new template. */
  templateId?: string;
  initialValues: TemplateFields;
  copiedFrom?: "starter" | "document";
};

export function TemplateForm({ templateId, initialValues, copiedFrom }: Props): ReactElement {
  const [createTemplate] = useCreateTemplateMutation();
  const [updateTemplate] = useUpdateTemplateMutation();
  const [deleteTemplate] = useDeleteTemplateMutation();
  const saveTemplate = useRecordSave<Omit<CreateTemplateRequest, "id">>(
    templateId,
    createTemplate,
    updateTemplate,
  );
  const { values, setValues, errors, isDirty, revealErrors } = useEditedValues(
    initialValues,
    validateTemplate,
  );
  const { protocols } = useProtocols();
  const { name, body } = values;

  const changeBody = useCallback(
    (changes: Partial<DocumentBody>) =>
      setValues((current) => ({ ...current, body: { ...current.body, ...changes } })),
    [setValues],
  );

  function describeDeletion(id: string): string {
    const protocolNames = protocols
      .filter((protocol) => protocol.templateIds.includes(id))
      .map((protocol) => protocol.name);
    return joinParts(
      [
        "Documents already made from it do not change.",
        protocolNames.length > 0 &&
          `It is also removed from these protocols: ${protocolNames.join(", ")}.`,
      ],
      " ",
    );
  }

  return (
    <RecordEditorFrame
      recordLabel="Template"
      subtitle={getBodyTypeLabel(body)}
      isDirty={isDirty || copiedFrom === "document"}
      revealErrors={revealErrors}
      onSave={() => saveTemplate({ name, body, type: body.type })}
      deletion={
        templateId
          ? { message: describeDeletion(templateId), sendRequest: () => deleteTemplate(templateId) }
          : null
      }
    >
      {copiedFrom === "starter" && <StarterNotice />}
      {copiedFrom === "document" && (
        <AlertCard
          tone="primary"
          title="Review before saving"
          message="The patient's details and history were taken out. Check that nothing else about them remains."
        />
      )}
      <Card>
        <TextField
          label="Template name"
          hint="Only you see this name."
          enterKeyHint="done"
          value={name}
          error={errors.name}
          onChangeText={(text) => setValues((current) => ({ ...current, name: text }))}
        />
      </Card>
      <BodyEditor body={body} errors={errors} target={null} onChange={changeBody} />
    </RecordEditorFrame>
  );
}

import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import { listUsedDefinitions } from "@rubrica/clinical/generalDocuments";
import {
  addEmptyFields,
  getBodyTypeLabel,
  listTemplateValues,
  type Template,
  type TemplateReview,
} from "@rubrica/clinical/templates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { Card } from "../../../components/primitives/Card";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
import { useLanguage } from "../../../i18n/language";
import type { MainScreenProps } from "../../../types/navigation";
import { BodyEditor } from "../../editors/components/BodyEditor";
import { SwitchRow } from "../../settings/components/SwitchRow";
import { useProtocols } from "../hooks/useProtocols";
import { useRecordSave, type RecordVersion } from "../hooks/useRecordSave";
import { useTemplateValues, type TemplateFormValues } from "../hooks/useTemplateValues";
import {
  useCreateTemplateMutation,
  useDeleteTemplateMutation,
  useLoadTemplateMutation,
  useUpdateTemplateMutation,
} from "../templatesApi";
import { RecordEditorFrame } from "./RecordEditorFrame";
import { StarterNotice } from "./StarterNotice";
import { TemplateReviewPanel } from "./TemplateReviewPanel";

type SavedFields = TemplateFormValues & Pick<Template, "type">;

type Props = {
  /** Absent for a new template. */
  version?: RecordVersion;
  initialValues: TemplateFormValues;
  isStarterCopy?: boolean;
  /** For a template made from a patient's document. It takes the place of the editor at first. */
  review?: TemplateReview;
};

export function TemplateForm({
  version,
  initialValues,
  isStarterCopy,
  review,
}: Props): ReactElement {
  const { t } = useTranslation("templates");
  const language = useLanguage();
  const navigation = useNavigation<MainScreenProps<"TemplateEditor">["navigation"]>();
  const [createRecord] = useCreateTemplateMutation();
  const [updateRecord] = useUpdateTemplateMutation();
  const [loadRecord] = useLoadTemplateMutation();
  const [deleteTemplate] = useDeleteTemplateMutation();
  const saveTemplate = useRecordSave<SavedFields, Template>({
    version,
    createRecord,
    updateRecord,
    loadRecord,
    listValues: (fields) => [
      ...listTemplateValues(fields, language),
      {
        path: "isPinned",
        label: t("template.pin"),
        text: fields.isPinned ? t("template.pinned") : t("template.unpinned"),
      },
    ],
    openRecord: (template) => navigation.replaceParams({ template }),
  });
  const form = useTemplateValues(initialValues, review);
  const errorScrolling = useErrorScrolling();
  const { protocols } = useProtocols();
  const { name, isPinned, body, answers, openChoiceCount } = form;
  const { name: nameError, ...bodyErrors } = form.errors;
  const openChoicesText = t("review.openChoices", { count: openChoiceCount });

  function openEditor(): void {
    if (form.finishReview()) errorScrolling.scrollRef.current?.scrollTo({ y: 0, animated: false });
    else errorScrolling.scrollToFirstError(openChoicesText);
  }

  function getSavedFields(): SavedFields {
    // While editing, a deleted blank keeps its definition, so that it can be cut and pasted.
    const blanks = listUsedDefinitions(body);
    return { name, isPinned, type: body.type, body: addEmptyFields({ ...body, blanks }) };
  }

  function describeDeletion(id: string): string {
    const protocolNames = protocols
      .filter((protocol) => protocol.templateIds.includes(id))
      .map((protocol) => protocol.name);
    return joinParts(
      [
        t("deletion.message"),
        protocolNames.length > 0 &&
          t("deletion.affectedProtocols", { names: protocolNames.join(", ") }),
      ],
      " ",
    );
  }

  return (
    <RecordEditorFrame
      recordType="template"
      subtitle={getBodyTypeLabel(body, language)}
      status={openChoiceCount > 0 ? openChoicesText : undefined}
      errorScrolling={errorScrolling}
      isDirty={form.isDirty}
      revealErrors={form.revealErrors}
      onSave={(conflict) => saveTemplate(getSavedFields(), conflict)}
      deletion={
        version
          ? { message: describeDeletion(version.id), sendRequest: () => deleteTemplate(version.id) }
          : null
      }
    >
      {isStarterCopy && <StarterNotice />}
      <Card>
        <TextField
          label={t("template.name")}
          hint={t("template.nameHint")}
          enterKeyHint="done"
          value={name}
          error={nameError}
          onChangeText={form.changeName}
        />
        {body.type === "other" && (
          <SwitchRow
            icon="star-outline"
            title={t("template.pin")}
            subtitle={t("template.pinHint")}
            isOn={isPinned}
            onChange={form.changeIsPinned}
          />
        )}
      </Card>
      {review && answers ? (
        <TemplateReviewPanel
          review={review}
          answers={answers}
          body={body}
          choiceErrors={form.choiceErrors}
          bodyErrors={bodyErrors}
          onChange={form.changeAnswers}
          onEditBody={openEditor}
        />
      ) : (
        <>
          <FieldError message={form.errors.body} />
          <BodyEditor body={body} errors={form.errors} target={null} onChange={form.changeBody} />
        </>
      )}
    </RecordEditorFrame>
  );
}

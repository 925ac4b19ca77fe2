import {
  findMedicinesField,
  getKindDefinition,
  listUnknownFieldKeys,
  usesMedicines,
} from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { Card } from "../../../components/primitives/Card";
import { useProfessional } from "../../../store/hooks";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { useFieldChanges } from "../hooks/useFieldChanges";
import { DraftBlanksCard, TemplateBlanksCard } from "./BlankCards";
import { DisclosureCards } from "./DisclosureCards";
import { FieldsCard, FieldValuesContext } from "./FieldsCard";
import { LastFocusProvider } from "./LastFocusProvider";
import { MergeTextField } from "./MergeTextField";
import { PatientSignatureCard } from "./PatientSignatureCard";
import { StillTakingQuestion } from "./StillTakingQuestion";
import { UnknownFieldsNotice } from "./UnknownFieldsNotice";

/** The form of every general document, drawn from the definition of `body.kind`. */
export function GeneralDocumentEditor({
  body,
  onChange,
  errors,
  target,
}: BodyEditorProps): ReactElement {
  const { t } = useTranslation("editors");
  const { documentLanguage } = useProfessional();
  const changeField = useFieldChanges(body.fields, onChange);
  const definition = getKindDefinition(body.kind);
  const isLetter = (body.kind ?? "letter") === "letter";
  const unknownKeys = listUnknownFieldKeys(body);
  const hasOnlyMergedMedicines = !findMedicinesField(body) && usesMedicines(body);

  const titleProps = {
    value: body.title,
    onChangeText: (title: string) => onChange({ title }),
    error: errors.title,
    returnKeyType: "done",
  } as const;
  const textProps = {
    value: body.bodyText,
    onChangeText: (bodyText: string) => onChange({ bodyText }),
    error: errors.bodyText,
    isTemplate: target === null,
    multiline: true,
  };

  return (
    <LastFocusProvider>
      {unknownKeys.length > 0 ? (
        <UnknownFieldsNotice
          fields={body.fields}
          unknownKeys={unknownKeys}
          onChange={(fields) => onChange({ fields })}
        />
      ) : (
        <FieldError message={errors.fields} />
      )}
      {target && <DraftBlanksCard body={body} errors={errors} onChange={onChange} />}
      {isLetter && (
        <Card title={t("letter.title")} subtitle={t("letter.subtitle")}>
          <TextField {...titleProps} label={t("letter.titleLabel")} />
          <MergeTextField
            {...textProps}
            showChipsAtOnce
            label={t("letter.textLabel")}
            style={styles.letterText}
          />
        </Card>
      )}
      <FieldValuesContext value={body.fields}>
        {definition.cards.map((card, index) => (
          <FieldsCard
            key={index}
            card={card}
            diagnosisConsent={body.diagnosisConsent}
            errors={errors}
            target={target}
            onChange={onChange}
            onFieldChange={changeField}
          />
        ))}
      </FieldValuesContext>
      {!isLetter && (
        <Card title={t("extras.title")} subtitle={t("extras.subtitle")}>
          <MergeTextField {...textProps} label={t("extras.notesLabel")} />
          <TextField
            {...titleProps}
            label={t("extras.titleLabel")}
            hint={t("extras.titleHint", { title: definition.title[documentLanguage] })}
          />
        </Card>
      )}
      {!target && <TemplateBlanksCard body={body} errors={errors} onChange={onChange} />}
      {hasOnlyMergedMedicines &&
        target?.context.medicines.map((medicine) => (
          <StillTakingQuestion key={medicine.id} patientId={target.patientId} medicine={medicine} />
        ))}
      {target && (
        <DisclosureCards body={body} target={target} errors={errors} onChange={onChange} />
      )}
      {target && definition.takesPatientSignature && (
        <PatientSignatureCard
          body={body}
          context={target.context}
          hasError={Boolean(errors.patientSignature)}
          onChange={onChange}
        />
      )}
    </LastFocusProvider>
  );
}

const styles = StyleSheet.create({
  letterText: { minHeight: 200 },
});

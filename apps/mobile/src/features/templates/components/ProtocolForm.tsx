import { DOCUMENT_TYPE_LABELS } from "@rubrica/clinical/documents";
import {
  getProtocolBody,
  listProtocolValues,
  validateProtocol,
  type Protocol,
  type ProtocolFields,
} from "@rubrica/clinical/protocols";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
import { useLanguage } from "../../../i18n/language";
import { DiagnosisField } from "../../conditions/components/DiagnosisField";
import { BodyEditor } from "../../editors/components/BodyEditor";
import { useEditedValues } from "../hooks/useEditedValues";
import { useRecordSave } from "../hooks/useRecordSave";
import { useTemplates } from "../hooks/useTemplates";
import {
  useCreateProtocolMutation,
  useDeleteProtocolMutation,
  useLoadProtocolMutation,
  useUpdateProtocolMutation,
} from "../protocolsApi";
import { ProtocolTemplatesEditor } from "./ProtocolTemplatesEditor";
import { RecordEditorFrame } from "./RecordEditorFrame";

const EMPTY_PROTOCOL: ProtocolFields = {
  name: "",
  indication: "",
  prescriptionItems: [],
  examItems: [],
  templateIds: [],
};

type Props = {
  /** Undefined for a new protocol. */
  protocol: Protocol | undefined;
  /** Opens the version that another device saved. */
  onOpen: (protocol: Protocol) => void;
};

export function ProtocolForm({ protocol, onOpen }: Props): ReactElement {
  const { t } = useTranslation("templates");
  const language = useLanguage();
  const [createRecord] = useCreateProtocolMutation();
  const [updateRecord] = useUpdateProtocolMutation();
  const [loadRecord] = useLoadProtocolMutation();
  const [deleteProtocol] = useDeleteProtocolMutation();
  const { findTemplates, isComplete } = useTemplates();
  const errorScrolling = useErrorScrolling();
  const saveProtocol = useRecordSave<ProtocolFields, Protocol>({
    version: protocol,
    createRecord,
    updateRecord,
    loadRecord,
    listValues: (fields) => listProtocolValues(fields, findTemplates(fields.templateIds), language),
    openRecord: onOpen,
  });
  const { values, setValues, errors, ...editStatus } = useEditedValues<ProtocolFields>(
    protocol ?? EMPTY_PROTOCOL,
    validateProtocol,
  );

  // A template that was deleted meanwhile is no longer shown, so it could not be removed by hand.
  const templateIds = isComplete
    ? findTemplates(values.templateIds).map(({ id }) => id)
    : values.templateIds;

  function changeValues(changes: Partial<ProtocolFields>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  return (
    <RecordEditorFrame
      {...editStatus}
      recordType="protocol"
      errorScrolling={errorScrolling}
      onSave={(conflict) => saveProtocol({ ...values, templateIds }, conflict)}
      deletion={
        protocol
          ? {
              message: t("deletion.message"),
              sendRequest: () => deleteProtocol(protocol.id),
            }
          : null
      }
    >
      <Card>
        <TextField
          label={t("protocol.name")}
          enterKeyHint="done"
          value={values.name}
          error={errors.name}
          onChangeText={(name) => changeValues({ name })}
        />
        <DiagnosisField
          label={t("protocol.indication")}
          placeholder={t("protocol.indicationPlaceholder")}
          hint={t("protocol.indicationHint")}
          patientId={null}
          value={values.indication}
          error={errors.indication}
          onChangeText={(indication) => changeValues({ indication })}
        />
      </Card>
      <FieldError message={errors.parts} />
      <AppText variant="overline" role="heading">
        {DOCUMENT_TYPE_LABELS.prescription[language]}
      </AppText>
      <BodyEditor
        body={getProtocolBody(values, "prescription")}
        errors={errors}
        target={null}
        onChange={changeValues}
      />
      <AppText variant="overline" role="heading">
        {DOCUMENT_TYPE_LABELS.exam[language]}
      </AppText>
      <BodyEditor
        body={getProtocolBody(values, "exam")}
        errors={errors}
        target={null}
        onChange={changeValues}
      />
      <AppText variant="overline" role="heading">
        {t("protocolTemplates.title")}
      </AppText>
      <ProtocolTemplatesEditor
        templateIds={values.templateIds}
        error={errors.templateIds}
        onChange={(templateIds) => changeValues({ templateIds })}
      />
    </RecordEditorFrame>
  );
}

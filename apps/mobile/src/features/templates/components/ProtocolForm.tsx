import {
  getProtocolBody,
  listProtocolValues,
  validateProtocol,
  type Protocol,
  type ProtocolFields,
} from "@rubrica/clinical/protocols";
import { useCallback, type ReactElement } from "react";
import { FieldError } from "../../../components/fields/FieldError";
import { TextField } from "../../../components/fields/TextField";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useErrorScrolling } from "../../../forms/useErrorScrolling";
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
    listValues: (fields) => listProtocolValues(fields, findTemplates(fields.templateIds)),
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

  const changeValues = useCallback(
    (changes: Partial<ProtocolFields>) => setValues((current) => ({ ...current, ...changes })),
    [setValues],
  );

  return (
    <RecordEditorFrame
      {...editStatus}
      recordLabel="Protocol"
      errorScrolling={errorScrolling}
      onSave={(conflict) => saveProtocol({ ...values, templateIds }, conflict)}
      deletion={
        protocol
          ? {
              message: "Documents already made from it do not change.",
              sendRequest: () => deleteProtocol(protocol.id),
            }
          : null
      }
    >
      <Card>
        <TextField
          label="Protocol name"
          enterKeyHint="done"
          value={values.name}
          error={errors.name}
          onChangeText={(name) => changeValues({ name })}
        />
        <TextField
          label="Indication"
          placeholder="Such as uncomplicated UTI"
          hint="The name and indication are not printed."
          enterKeyHint="done"
          value={values.indication}
          error={errors.indication}
          onChangeText={(indication) => changeValues({ indication })}
        />
      </Card>
      <FieldError message={errors.parts} />
      <AppText variant="overline" role="heading">
        Prescription
      </AppText>
      <BodyEditor
        body={getProtocolBody(values, "prescription")}
        errors={errors}
        target={null}
        onChange={changeValues}
      />
      <AppText variant="overline" role="heading">
        Exam request
      </AppText>
      <BodyEditor
        body={getProtocolBody(values, "exam")}
        errors={errors}
        target={null}
        onChange={changeValues}
      />
      <AppText variant="overline" role="heading">
        General documents
      </AppText>
      <ProtocolTemplatesEditor
        templateIds={values.templateIds}
        error={errors.templateIds}
        onChange={(templateIds) => changeValues({ templateIds })}
      />
    </RecordEditorFrame>
  );
}

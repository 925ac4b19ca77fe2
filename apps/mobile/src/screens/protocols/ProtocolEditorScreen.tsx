import {
  getProtocolBody,
  validateProtocol,
  type ProtocolFields,
} from "@rubrica/clinical/protocols";
import { useCallback, type ReactElement } from "react";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { FieldError } from "../../components/FieldError";
import { TextField } from "../../components/TextField";
import { BodyEditor } from "../../features/editors/components/BodyEditor";
import {
  useCreateProtocolMutation,
  useDeleteProtocolMutation,
  useUpdateProtocolMutation,
} from "../../features/protocols/api";
import { ProtocolTemplatesEditor } from "../../features/protocols/components/ProtocolTemplatesEditor";
import { RecordEditorFrame } from "../../features/templates/components/RecordEditorFrame";
import { useEditedValues } from "../../features/templates/hooks/useEditedValues";
import { useRecordSave } from "../../features/templates/hooks/useRecordSave";
import type { MainScreenProps } from "../../types/navigation";

const EMPTY_PROTOCOL: ProtocolFields = {
  name: "",
  indication: "",
  prescriptionItems: [],
  examItems: [],
  templateIds: [],
};

export function ProtocolEditorScreen({ route }: MainScreenProps<"ProtocolEditor">): ReactElement {
  const { protocol } = route.params;
  const [createProtocol] = useCreateProtocolMutation();
  const [updateProtocol] = useUpdateProtocolMutation();
  const [deleteProtocol] = useDeleteProtocolMutation();
  const saveProtocol = useRecordSave<ProtocolFields>(protocol?.id, createProtocol, updateProtocol);
  const { values, setValues, errors, ...editStatus } = useEditedValues<ProtocolFields>(
    protocol ?? EMPTY_PROTOCOL,
    validateProtocol,
  );

  const changeValues = useCallback(
    (changes: Partial<ProtocolFields>) => setValues((current) => ({ ...current, ...changes })),
    [setValues],
  );

  return (
    <RecordEditorFrame
      {...editStatus}
      recordLabel="Protocol"
      onSave={() => saveProtocol(values)}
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

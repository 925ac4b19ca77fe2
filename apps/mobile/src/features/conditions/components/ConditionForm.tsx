import { useNavigation } from "@react-navigation/native";
import { localizeFieldErrors } from "@rubrica/clinical/common";
import {
  CONDITION_STATUS_LABELS,
  conditionFieldsSchema,
  EMPTY_CONDITION_INPUT,
  isEmptyConditionInput,
  toConditionInput,
  validateConditionInput,
  type Condition,
  type ConditionInput,
} from "@rubrica/clinical/conditions";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { showToast } from "../../../components/feedback/Toast";
import { ChoiceChips } from "../../../components/fields/ChoiceChips";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { Card } from "../../../components/primitives/Card";
import { SubmitButton } from "../../../forms/SubmitButton";
import { useLeaveGuard } from "../../../forms/useLeaveGuard";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch, useToday } from "../../../store/hooks";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { saveCondition } from "../saveCondition";
import { ConditionField } from "./ConditionField";
import { RemoveConditionButton } from "./RemoveConditionButton";

type Props = {
  patient: Patient;
  /** The condition as it was when the form opened, or null for a new one. */
  base: Condition | null;
};

export function ConditionForm({ patient, base }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [id] = useState(() => base?.id ?? randomUUID());
  const initialInput = base ? toConditionInput(base, language) : EMPTY_CONDITION_INPUT;
  const [input, setInput] = useState(initialInput);
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = validateConditionInput(input, { birthDate: patient.birthDate, today });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(!shallowEqual(input, initialInput));

  function closeForm(message: string): void {
    showToast(message);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const saving = useRetryableTask(async (validInput: ConditionInput) => {
    const values = {
      id,
      patientId: patient.id,
      patientName: getDisplayName(patient),
      input: validInput,
    };
    const outcome = await dispatch(saveCondition(values, base));
    closeForm(t(`saved.${outcome}`));
  });

  async function submitForm(): Promise<void> {
    setShowsErrors(true);
    if (Object.keys(errors).length === 0) await saving.runTask(input);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={base ? t("form.editTitle") : t("form.newTitle")}
          subtitle={getDisplayName(patient)}
          action={
            base && (
              <RemoveConditionButton
                condition={base}
                patientName={getDisplayName(patient)}
                onRemoved={() => closeForm(t("removal.done"))}
              />
            )
          }
        />
      }
      footer={
        <SubmitButton
          label={t("form.save")}
          submission={{ submitForm, isSubmitting: saving.isRunning, error: saving.error }}
        />
      }
    >
      <Card>
        <ConditionField
          autoFocus={!base}
          patientId={patient.id}
          conditionId={id}
          value={input}
          errors={showsErrors ? localizeFieldErrors(errors, language) : {}}
          onChange={setInput}
        />
        {!isEmptyConditionInput(input) && (
          <ChoiceChips
            label={t("fields.status")}
            options={conditionFieldsSchema.shape.status.options.map((status) => ({
              value: status,
              label: CONDITION_STATUS_LABELS[input.kind][status][language],
            }))}
            value={input.status}
            onChange={(status) => setInput({ ...input, status })}
          />
        )}
      </Card>
      {confirmationSheet}
    </Screen>
  );
}

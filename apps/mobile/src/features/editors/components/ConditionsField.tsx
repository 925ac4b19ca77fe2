import { joinParts } from "@rubrica/clinical/common";
import { formatConditionDetails, type Condition } from "@rubrica/clinical/conditions";
import {
  createConditionValues,
  findStaleConditionsProblem,
  listTickedConditions,
  type ConditionTickValues,
  type FieldOfType,
} from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { AppText } from "../../../components/primitives/AppText";
import { useLanguage } from "../../../i18n/language";
import { useConditions } from "../../conditions/hooks/useConditions";
import type { FieldChangeHandler } from "../hooks/useFieldChanges";

type Props = {
  field: FieldOfType<"conditions">;
  fields: ConditionTickValues;
  patientId: string;
  error: string | undefined;
  onFieldChange: FieldChangeHandler;
};

function ConditionChecklist({
  field,
  fields,
  conditions,
  error,
  onFieldChange,
}: Omit<Props, "patientId"> & { conditions: Condition[] }): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const tickedConditions = listTickedConditions(field, fields, conditions);
  const staleProblem = findStaleConditionsProblem(field, fields, conditions);

  function saveTicks(ticked: Condition[]): void {
    onFieldChange(field, createConditionValues(ticked, conditions));
  }

  function renderTick(condition: Condition): ReactElement {
    const otherConditions = tickedConditions.filter((other) => other !== condition);
    const hint = joinParts([
      condition.isPrivate && t("conditions.private"),
      condition.status === "resolved" && t("conditions.resolved"),
      formatConditionDetails(condition, language),
    ]);
    return (
      <Checkbox
        key={condition.id}
        label={condition.name}
        hint={hint}
        isChecked={tickedConditions.includes(condition)}
        onChange={(isChecked) =>
          saveTicks(isChecked ? [...otherConditions, condition] : otherConditions)
        }
      />
    );
  }

  return (
    <>
      <FieldFrame label={field.label[language]} error={staleProblem?.[language] ?? error}>
        {conditions.length === 0 && <AppText variant="secondary">{t("conditions.empty")}</AppText>}
        {conditions.filter(({ status }) => status === "active").map(renderTick)}
        {conditions.filter(({ status }) => status === "resolved").map(renderTick)}
      </FieldFrame>
      {staleProblem !== null && (
        <Button
          variant="tinted"
          label={t("conditions.confirmList")}
          onPress={() => saveTicks(tickedConditions)}
        />
      )}
    </>
  );
}

/** Waits for the conditions, because an empty checklist would read as "has none". */
export function ConditionsField({
  field,
  fields,
  patientId,
  error,
  onFieldChange,
}: Props): ReactElement {
  const { t } = useTranslation("editors");
  const record = useConditions(patientId);
  // These alone, so that a keystroke in another field does not render the checklist.
  const { conditions, privateConditions, untickedConditions } = fields;
  return record.conditions ? (
    <ConditionChecklist
      field={field}
      fields={{ conditions, privateConditions, untickedConditions }}
      conditions={record.conditions}
      error={error}
      onFieldChange={onFieldChange}
    />
  ) : (
    <LoadStateCard subject={t("conditions.subject")} query={record.query} />
  );
}

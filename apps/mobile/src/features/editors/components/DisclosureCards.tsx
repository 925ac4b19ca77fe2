import { formatDiagnosis } from "@rubrica/clinical/conditions";
import {
  areConditionsAgreed,
  computeConditionsChecksum,
  createMedicineConfirmation,
  findConditionsField,
  hasPrivateCondition,
  isMedicineConfirmed,
  joinNames,
  listConditionsToAgree,
  listPrintedMedicines,
  usesMedicines,
} from "@rubrica/clinical/generalDocuments";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldError } from "../../../components/fields/FieldError";
import { Card } from "../../../components/primitives/Card";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { useConditions } from "../../conditions/hooks/useConditions";
import { useOfferedMedicines } from "../hooks/useOfferedMedicines";
import { usesOverview } from "../hooks/usePatientContext";

type Props = Pick<BodyEditorProps, "body" | "errors" | "onChange"> & {
  target: NonNullable<BodyEditorProps["target"]>;
};

function ConditionsAgreementCard({ body, target, errors, onChange }: Props): ReactElement | null {
  const { t } = useTranslation("editors");
  const conditions = listConditionsToAgree(body, target.context.conditions);
  if (conditions.length === 0) return null;

  const isAgreed = areConditionsAgreed(body, conditions);
  return (
    <Card title={t("agreement.title")} subtitle={t("agreement.subtitle")}>
      <Checkbox
        label={t("agreement.label", { count: conditions.length })}
        hint={conditions.map(formatDiagnosis).join("; ")}
        isChecked={isAgreed}
        onChange={(isChecked) =>
          onChange({
            agreedConditionsChecksum: isChecked ? computeConditionsChecksum(conditions) : null,
          })
        }
      />
      {!isAgreed && (
        <FieldError message={errors.agreedConditionsChecksum ?? errors.diagnosisConsent} />
      )}
    </Card>
  );
}

function MedicinesConfirmationCard({ body, target, errors, onChange }: Props): ReactElement | null {
  const { t } = useTranslation("editors");
  const offeredMedicines = useOfferedMedicines(target.patientId, target.context);
  const medicines = listPrintedMedicines(body, offeredMedicines);
  if (medicines.length === 0) return null;

  return (
    <Card title={t("confirmation.title")} subtitle={t("confirmation.subtitle")}>
      <Checkbox
        label={t("confirmation.label", { count: medicines.length })}
        hint={joinNames(medicines)}
        isChecked={medicines.every((medicine) => isMedicineConfirmed(body, medicine))}
        onChange={(isChecked) =>
          onChange({ confirmedMedicines: isChecked ? createMedicineConfirmation(medicines) : null })
        }
      />
      <FieldError message={errors.confirmedMedicines} />
    </Card>
  );
}

function ConditionsLoadState({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation("editors");
  const { query } = useConditions(patientId);
  return <LoadStateCard subject={t("conditions.subject")} query={query} />;
}

/** Asks for the approvals that the ticks and merge fields of `body` need, if any. */
export function DisclosureCards(props: Props): ReactElement {
  const { body, target } = props;
  // A form with boxes for the conditions shows their load state there.
  if (!target.context.conditions && !findConditionsField(body) && usesOverview(body))
    return <ConditionsLoadState patientId={target.patientId} />;

  const needsConfirmation = hasPrivateCondition(target.context) && usesMedicines(body);
  return (
    <>
      <ConditionsAgreementCard {...props} />
      {needsConfirmation && <MedicinesConfirmationCard {...props} />}
    </>
  );
}

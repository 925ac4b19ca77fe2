import type { ClinicalAlert } from "@rubrica/clinical/alerts";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { useIsLargeTextLayout } from "../../../components/layout/useIsLargeTextLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useStableCallback } from "../../../utils/useStableCallback";
import { useStableValue } from "../../../utils/useStableValue";
import { ClinicalAlertCard } from "../../decisionSupport/components/ClinicalAlertCard";
import { UncheckedNotices } from "../../decisionSupport/components/UncheckedNotices";
import { ItemFields } from "./ItemFields";
import { ItemSummary } from "./ItemSummary";
import { bindStep, ScheduleFields, type StepsProps } from "./ScheduleFields";
import { StepHeader } from "./StepHeader";

type Props = StepsProps & {
  medicineNumber: number;
  alerts: ClinicalAlert[];
  isUnchecked: boolean;
  question: ReactNode;
  regimenOffer: ReactNode;
  isExpanded: boolean;
  onToggle: () => void;
  controls: ReactNode;
};

/** One medicine of a prescription: a single item, or all the steps of a taper. */
export function ItemCard({
  medicineNumber,
  alerts,
  isUnchecked,
  question,
  regimenOffer,
  isExpanded,
  onToggle,
  controls,
  ...stepsProps
}: Props): ReactElement {
  const { t } = useTranslation(["prescriptions", "common"]);
  const { steps, stepErrors, onChange } = stepsProps;
  const title = t("card.title", { medicineNumber });
  const errorMessages = new Set(stepErrors.flatMap((errors) => Object.values(errors)));
  const toggleCard = useStableCallback(onToggle);
  const alertCards = useStableValue(alerts).map((alert) => (
    <ClinicalAlertCard key={alert.id} alert={alert} />
  ));
  const uncheckedNotice = isUnchecked && <UncheckedNotices names={[steps[0].drugName]} />;

  const isLargeText = useIsLargeTextLayout();
  return (
    <Card role="group" aria-label={title}>
      <AppText variant="overline">{title}</AppText>
      {isExpanded ? (
        <ItemFields
          {...bindStep(stepsProps, 0)}
          stepHeader={
            steps.length > 1 ? (
              <StepHeader steps={steps} index={0} onChange={onChange} />
            ) : undefined
          }
          alerts={alertCards}
          uncheckedNotice={uncheckedNotice}
          regimenOffer={regimenOffer}
        >
          {question}
          <ScheduleFields {...stepsProps} />
        </ItemFields>
      ) : (
        <>
          <ItemSummary steps={steps} />
          {[...errorMessages].map((message) => (
            <FieldError key={message} message={message} />
          ))}
          {alertCards}
          {uncheckedNotice}
          {question}
        </>
      )}
      <Row wrap={isLargeText}>
        <Button
          grow
          compact
          variant="outlined"
          icon={isExpanded ? "checkmark" : "create-outline"}
          label={isExpanded ? t("common:actions.done") : t("common:actions.edit")}
          accessibleName={t(isExpanded ? "card.doneName" : "card.editName", { medicineNumber })}
          onPress={toggleCard}
        />
        {controls}
      </Row>
    </Card>
  );
}

import type { ClinicalAlert } from "@rubrica/clinical/alerts";
import type { FieldErrors } from "@rubrica/clinical/common";
import type { PrescriptionItem } from "@rubrica/clinical/documents";
import type { Course, Medicine } from "@rubrica/clinical/medicines";
import type { ReactElement, ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FieldError } from "../../../components/FieldError";
import { Row } from "../../../components/Row";
import { ClinicalAlertCard } from "../../decisionSupport/components/ClinicalAlertCard";
import { UncheckedNotices } from "../../decisionSupport/components/UncheckedNotices";
import { ItemFields } from "./ItemFields";
import { ItemSummary } from "./ItemSummary";
import { ReactionNotice } from "./ReactionNotice";
import { RelationQuestion } from "./RelationQuestion";

type Props = {
  item: PrescriptionItem;
  itemNumber: number;
  /** Keyed by the item's field name. */
  errors: FieldErrors;
  alerts: ClinicalAlert[];
  /** Courses of the same ingredient that were stopped for an adverse reaction. */
  reactions: Course[];
  isUnchecked: boolean;
  /** The current medicine that this item either replaces or adds to. */
  changedMedicine: Medicine | undefined;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (changes: Partial<PrescriptionItem>) => void;
  controls: ReactNode;
};

export function ItemCard({
  item,
  itemNumber,
  errors,
  alerts,
  reactions,
  isUnchecked,
  changedMedicine,
  isExpanded,
  onToggle,
  onChange,
  controls,
}: Props): ReactElement {
  const alertCards = (
    <>
      {alerts.map((alert) => (
        <ClinicalAlertCard key={alert.id} alert={alert} />
      ))}
      <ReactionNotice reactions={reactions} />
    </>
  );
  const uncheckedNotice = isUnchecked && <UncheckedNotices names={[item.drugName]} />;
  const relationQuestion = changedMedicine && (
    <RelationQuestion
      medicine={changedMedicine}
      value={item.relationToCurrent}
      onChange={(relationToCurrent) => onChange({ relationToCurrent })}
    />
  );

  return (
    <Card role="group" aria-label={`Medicine ${itemNumber}`}>
      <AppText variant="overline">Medicine {itemNumber}</AppText>
      {isExpanded ? (
        <ItemFields
          item={item}
          errors={errors}
          onChange={onChange}
          alerts={alertCards}
          uncheckedNotice={uncheckedNotice}
          relationQuestion={relationQuestion}
        />
      ) : (
        <>
          <ItemSummary item={item} />
          {Object.entries(errors).map(([fieldName, message]) => (
            <FieldError key={fieldName} message={message} />
          ))}
          {alertCards}
          {uncheckedNotice}
          {relationQuestion}
        </>
      )}
      <Row>
        <Button
          grow
          compact
          variant="outlined"
          icon={isExpanded ? "checkmark" : "create-outline"}
          label={isExpanded ? "Done" : "Edit"}
          accessibleName={`${isExpanded ? "Done with" : "Edit"} medicine ${itemNumber}`}
          onPress={onToggle}
        />
        {controls}
      </Row>
    </Card>
  );
}

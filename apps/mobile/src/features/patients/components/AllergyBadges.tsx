import { formatAllergies, type AllergyRecord } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Row } from "../../../components/Row";

type Props = { patient: AllergyRecord };

export function AllergyBadges({ patient }: Props): ReactElement {
  const { allergies, noKnownAllergies } = patient;
  return (
    <Row wrap role="group" aria-label="Allergies">
      <AppText variant="label">Allergies</AppText>
      {allergies.map((tag) => (
        <Badge key={tag} tone="danger" icon="alert-circle" label={tag} />
      ))}
      {allergies.length === 0 && (
        <Badge
          tone={noKnownAllergies ? "success" : "warning"}
          icon={noKnownAllergies ? "checkmark-circle" : "help-circle"}
          label={formatAllergies(patient)}
        />
      )}
    </Row>
  );
}

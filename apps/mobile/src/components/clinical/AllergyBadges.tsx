import { formatAllergies, type AllergyRecord } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../i18n/language";
import type { TextVariant } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Badge } from "../primitives/Badge";
import { Row } from "../primitives/Row";

type Props = { patient: AllergyRecord; labelVariant?: TextVariant };

export function AllergyBadges({ patient, labelVariant = "label" }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { allergies, noKnownAllergies } = patient;
  return (
    <Row wrap role="group" aria-label={t("allergies")}>
      <AppText variant={labelVariant}>{t("allergies")}</AppText>
      {allergies.map((tag) => (
        <Badge key={tag} tone="danger" icon="alert-circle" label={tag} />
      ))}
      {allergies.length === 0 && (
        <Badge
          tone={noKnownAllergies ? "success" : "warning"}
          icon={noKnownAllergies ? "checkmark-circle" : "help-circle"}
          label={formatAllergies(patient, language)}
        />
      )}
    </Row>
  );
}

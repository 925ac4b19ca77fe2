import type { MergePreview } from "@rubrica/clinical/patientMerge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AllergyBadges } from "../../../components/clinical/AllergyBadges";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { MedicineChangesCard } from "../../medicines/components/MedicineChangesCard";
import { listDroppedContacts, type FieldChoices } from "../fieldChoices";

type Props = { preview: MergePreview; choices: FieldChoices };

export function MergeEffects({ preview, choices }: Props): ReactElement {
  const { t } = useTranslation("patientMerge");
  const { kept, duplicate, privateConditionNames } = preview;
  const droppedContacts = listDroppedContacts(preview, choices, useLanguage());
  return (
    <>
      <MedicineChangesCard changes={preview.medicineChanges} subtitle={t("effects.medicines")} />
      <Card title={t("effects.title")}>
        <AllergyBadges patient={preview} />
        {(kept.deathDate ?? duplicate.deathDate) && <AppText>{t("effects.deceased")}</AppText>}
        {privateConditionNames.length > 0 && (
          <AppText>{t("effects.private", { names: privateConditionNames.join(", ") })}</AppText>
        )}
        {droppedContacts.length > 0 && (
          <AppText>{t("effects.links", { contacts: droppedContacts.join(", ") })}</AppText>
        )}
        <AppText variant="secondary">{t("effects.history")}</AppText>
      </Card>
    </>
  );
}

import { listAllergyFlags, type Medicine } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { useLanguage } from "../../../i18n/language";

type Props = {
  /** Undefined, when the phone has no copy of the patient, shows the server's alerts. */
  allergyTags: string[] | undefined;
  medicine: Medicine;
  style?: StyleProp<ViewStyle>;
};

/** Checked on the phone, so that an allergy counts before it has synced. */
export function AllergyFlags({ allergyTags, medicine, style }: Props): ReactElement | null {
  const { t } = useTranslation("medicines");
  const language = useLanguage();
  const allergyAlerts = allergyTags
    ? listAllergyFlags(medicine, allergyTags, language)
    : medicine.allergyAlerts;
  if (allergyAlerts.length === 0) return null;
  const isMajor = allergyAlerts.some((alert) => alert.severity === "major");
  return (
    <View style={style}>
      <AlertCard
        tone={isMajor ? "danger" : "warning"}
        title={isMajor ? t("allergyFlag.match") : t("allergyFlag.crossReaction")}
        message={allergyAlerts.map((alert) => alert.message).join("\n")}
      />
    </View>
  );
}

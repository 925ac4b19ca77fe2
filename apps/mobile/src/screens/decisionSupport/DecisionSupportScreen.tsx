import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Segments } from "../../components/fields/Segments";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { DrugListCheck } from "../../features/decisionSupport/components/DrugListCheck";
import { DrugLookup } from "../../features/decisionSupport/components/DrugLookup";
import { spacing } from "../../theme";

const TABS = ["lookup", "list"] as const;

export function DecisionSupportScreen(): ReactElement {
  const { t } = useTranslation("decisionSupport");
  const [tab, setTab] = useState<(typeof TABS)[number]>("lookup");
  const tabOptions = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));
  return (
    <Screen header={<ScreenHeader title={t("screen.title")} subtitle={t("screen.subtitle")} />}>
      <Segments options={tabOptions} value={tab} onChange={setTab} />
      {/* Both panels stay mounted, so that switching keeps what was typed. */}
      <View style={tab === "lookup" ? styles.panel : styles.hidden}>
        <DrugLookup />
      </View>
      <View style={tab === "list" ? styles.panel : styles.hidden}>
        <DrugListCheck />
      </View>
      <AppText variant="secondary">{t("screen.disclaimer")}</AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  hidden: { display: "none" },
});

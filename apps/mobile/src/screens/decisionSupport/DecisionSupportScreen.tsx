import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Segments } from "../../components/fields/Segments";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AppText } from "../../components/primitives/AppText";
import { DrugListCheck } from "../../features/decisionSupport/components/DrugListCheck";
import { DrugLookup } from "../../features/decisionSupport/components/DrugLookup";
import { spacing } from "../../theme";

const TABS = [
  { value: "lookup", label: "Look up a drug" },
  { value: "list", label: "Check a list" },
] as const;

export function DecisionSupportScreen(): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]["value"]>("lookup");
  return (
    <Screen header={<ScreenHeader title="Decision support" subtitle="Advisory: you decide" />}>
      <Segments options={TABS} value={tab} onChange={setTab} />
      {/* Both panels stay mounted, so that switching keeps what was typed. */}
      <View style={tab === "lookup" ? styles.panel : styles.hidden}>
        <DrugLookup />
      </View>
      <View style={tab === "list" ? styles.panel : styles.hidden}>
        <DrugListCheck />
      </View>
      <AppText variant="secondary">
        The rules were compiled by an AI model and have not been reviewed by a clinician. They are
        not complete, and do not replace the medicine’s label.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  hidden: { display: "none" },
});

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useIsAfterFirstPaint } from "../../../utils/useIsAfterFirstPaint";
import { DocumentShortcuts } from "./DocumentShortcuts";

const ENTRY_SHORTCUTS = [
  { entry: "condition", route: "ConditionForm" },
  { entry: "values", route: "ValuesForm" },
  { entry: "file", route: "AttachmentForm" },
] as const;

type Props = { patientId: string; isPatientDeceased: boolean };

export function PatientShortcuts({ patientId, isPatientDeceased }: Props): ReactElement {
  const { t } = useTranslation("history");
  const navigation = useNavigation<MainNavigation>();
  const isAfterFirstPaint = useIsAfterFirstPaint();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {ENTRY_SHORTCUTS.map(({ entry, route }) => (
        <Button
          key={entry}
          compact
          variant="outlined"
          icon="add"
          label={t(`shortcuts.${entry}`)}
          accessibleName={t(`shortcuts.${entry}Name`)}
          onPress={() => navigation.navigate(route, { patientId })}
        />
      ))}
      {!isPatientDeceased && (
        <Button
          compact
          variant="outlined"
          icon="git-branch-outline"
          label={t("shortcuts.applyProtocol")}
          onPress={() => navigation.navigate("ApplyProtocol", { patientId })}
        />
      )}
      {/* These start beyond the screen's edge, unless they replace the button above. */}
      {(isAfterFirstPaint || isPatientDeceased) && <DocumentShortcuts patientId={patientId} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls to the screen's edges, past the page gutters.
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});

import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useDocumentChoices } from "../../suggestions/hooks/useDocumentChoices";

const ENTRY_SHORTCUTS = [
  { entry: "condition", route: "ConditionForm" },
  { entry: "values", route: "ValuesForm" },
  { entry: "file", route: "AttachmentForm" },
] as const;

const DOCUMENT_SHORTCUT_COUNT = 4;

type Props = { patientId: string; isPatientDeceased: boolean };

export function PatientShortcuts({ patientId, isPatientDeceased }: Props): ReactElement {
  const { t } = useTranslation("history");
  const navigation = useNavigation<MainNavigation>();
  // These start beyond the screen's edge, so they mount after the first paint.
  const choiceCount = useDeferredValue(DOCUMENT_SHORTCUT_COUNT, 0);
  const choices = useDocumentChoices({ cachedOnly: true })
    .filter(({ kind }) => kind !== null)
    .slice(0, choiceCount);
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
      {choices.map(({ type, kind, label, icon }) => (
        <Button
          key={label}
          compact
          variant="outlined"
          icon={icon}
          label={label}
          accessibleName={t("shortcuts.newDocument", { label })}
          onPress={() =>
            navigation.navigate("DocumentWizard", { patientId, choice: { type, kind } })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls to the screen's edges, past the page gutters.
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});

import { useNavigation } from "@react-navigation/native";
import { isIssuableAfterDeath } from "@rubrica/clinical/documents";
import type { Template } from "@rubrica/clinical/templates";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { AppText } from "../../../components/primitives/AppText";
import { useIsOffline } from "../../../store/hooks";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import type { DocumentTypeChoice } from "../../../types/routes/wizard";
import { useDocumentChoices } from "../../suggestions/hooks/useDocumentChoices";
import { useTemplates } from "../../templates/hooks/useTemplates";
import { ChoiceCard } from "./ChoiceCard";

type Props = {
  isPatientDeceased: boolean;
  /** `template` is set for one of My documents. */
  onSelect: (choice: DocumentTypeChoice, template?: Template) => void;
};

function ChoiceGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function DocumentTypePicker({ isPatientDeceased, onSelect }: Props): ReactElement {
  const { t } = useTranslation(["wizard", "templates"]);
  const navigation = useNavigation<MainNavigation>();
  const choices = useDocumentChoices().filter(
    ({ type }) => !isPatientDeceased || isIssuableAfterDeath(type),
  );
  const isOffline = useIsOffline();
  const { ownTemplates, query } = useTemplates();
  const pinnedTemplates = ownTemplates.filter(({ isPinned }) => isPinned);
  const hasFailed = !query.currentData && query.error !== undefined && !isOffline;

  function renderChoice({ type, kind, ...card }: (typeof choices)[number]): ReactElement {
    return <ChoiceCard key={kind ?? type} {...card} onPress={() => onSelect({ type, kind })} />;
  }

  function renderTemplate(template: Template): ReactElement | undefined {
    const { type, kind } = template.body;
    const choice = choices.find((other) => other.type === type && other.kind === kind);
    return (
      choice && (
        <ChoiceCard
          key={template.id}
          label={template.name}
          description={choice.label}
          icon={choice.icon}
          onPress={() => onSelect({ type, kind }, template)}
        />
      )
    );
  }

  function startOwnDocument(): void {
    navigation.navigate("TemplateEditor", {
      choice: { type: "other", kind: "letter" },
      isPinned: true,
    });
  }

  return (
    <>
      <ChoiceGroup title={t("typePicker.clinical")}>
        {choices.filter(({ type }) => type !== "other").map(renderChoice)}
      </ChoiceGroup>
      {hasFailed && <LoadStateCard subject={t("templates:subjects.templates")} query={query} />}
      {pinnedTemplates.length > 0 && (
        <ChoiceGroup title={t("typePicker.pinned")}>
          {pinnedTemplates.map(renderTemplate)}
        </ChoiceGroup>
      )}
      <ChoiceGroup title={t("typePicker.general")}>
        {choices.filter(({ type }) => type === "other").map(renderChoice)}
      </ChoiceGroup>
      <Button
        variant="tinted"
        icon="add"
        label={t("typePicker.createOwn")}
        onPress={startOwnDocument}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});

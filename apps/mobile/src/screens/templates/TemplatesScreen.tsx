import type { DocumentBody } from "@rubrica/clinical/documents";
import type { TemplateChoice } from "@rubrica/clinical/templates";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PagedList } from "../../components/lists/PagedList";
import { RowGroup } from "../../components/lists/RowGroup";
import { TemplateRow } from "../../features/templates/components/TemplateRow";
import { TemplateTypeSheet } from "../../features/templates/components/TemplateTypeSheet";
import { useTemplates } from "../../features/templates/hooks/useTemplates";
import { spacing } from "../../theme";
import type { MainScreenProps } from "../../types/navigation";

export function TemplatesScreen({ navigation }: MainScreenProps<"Templates">): ReactElement {
  const { t } = useTranslation("templates");
  const { ownTemplates, starterTemplates, query } = useTemplates();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);

  function openTemplate(template: TemplateChoice): void {
    navigation.navigate("TemplateEditor", { template });
  }

  function startTemplate(choice: Pick<DocumentBody, "type" | "kind">): void {
    setIsTypeSheetOpen(false);
    navigation.navigate("TemplateEditor", { choice });
  }

  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          title={t("templateList.title")}
          subtitle={t("templateList.subtitle")}
          action={
            <IconButton
              icon="add"
              label={t("template.newTitle")}
              onPress={() => setIsTypeSheetOpen(true)}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        subject={t("subjects.templates")}
        data={ownTemplates}
        renderItem={({ item }) => (
          <TemplateRow template={item} onPress={() => openTemplate(item)} />
        )}
        emptyState={
          <StateCard
            icon="copy-outline"
            title={t("templateList.emptyTitle")}
            message={t("templateList.emptyMessage")}
            action={{
              label: t("templateList.emptyAction"),
              onPress: () => setIsTypeSheetOpen(true),
            }}
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {ownTemplates.length > 0 && (
              <RequestErrorCard error={query.error} onRetry={query.refetch} />
            )}
            <RowGroup title={t("templateList.starters")}>
              {starterTemplates.map((template) => (
                <TemplateRow
                  flat
                  key={template.id}
                  template={template}
                  onPress={() => openTemplate(template)}
                />
              ))}
            </RowGroup>
          </View>
        }
      />
      {isTypeSheetOpen && (
        <TemplateTypeSheet onSelect={startTemplate} onClose={() => setIsTypeSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.lg },
});

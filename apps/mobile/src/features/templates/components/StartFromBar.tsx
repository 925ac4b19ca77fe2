import { copyBody, hasTypedContent, type DocumentBody } from "@rubrica/clinical/documents";
import type { DocumentContext } from "@rubrica/clinical/printouts";
import { applyTemplate } from "@rubrica/clinical/templates";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { AppText } from "../../../components/primitives/AppText";
import type { IconName } from "../../../components/primitives/Icon";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { spacing } from "../../../theme";
import { useStartOptions, type StartOption } from "../hooks/useStartOptions";
import { StarterNotice } from "./StarterNotice";
import { TemplatePickerSheet } from "./TemplatePickerSheet";

const MAX_CHIP_COUNT = 4;

const SOURCE_ICONS: Record<StartOption["source"], IconName> = {
  template: "copy-outline",
  protocol: "git-branch-outline",
  starter: "bulb-outline",
};

type Props = {
  choice: Pick<DocumentBody, "type" | "kind">;
  /** Called on a tap, so that typing does not render the bar. */
  readBody: () => DocumentBody;
  context: DocumentContext;
  onApply: (start: {
    body: DocumentBody;
    templateId: string | null;
    protocolId: string | null;
  }) => void;
};

/** Renders nothing when no template or protocol fits `choice`. */
export function StartFromBar({ choice, readBody, context, onApply }: Props): ReactElement | null {
  const { t } = useTranslation("templates");
  const { options, templatesQuery, protocolsQuery } = useStartOptions(choice);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unconfirmedOption, setUnconfirmedOption] = useState<StartOption | null>(null);
  /** Its `body` is the one passed to `onApply`. */
  const [appliedOption, setAppliedOption] = useState<StartOption | null>(null);
  if (options.length === 0) return null;

  function applyOption(option: StartOption): void {
    const appliedBody = {
      ...(option.source === "protocol"
        ? copyBody(option.body, context)
        : applyTemplate(option, context)),
      certificateStart: readBody().certificateStart,
    };
    setUnconfirmedOption(null);
    setAppliedOption({ ...option, body: appliedBody });
    onApply({
      body: appliedBody,
      templateId: option.source === "template" ? option.id : null,
      protocolId: option.source === "protocol" ? option.id : null,
    });
  }

  function selectOption(option: StartOption): void {
    setIsPickerOpen(false);
    const body = readBody();
    const isUneditedTemplate = body === appliedOption?.body;
    if (hasTypedContent(body, context) && !isUneditedTemplate) setUnconfirmedOption(option);
    else applyOption(option);
  }

  return (
    <>
      <StaleDataNotice subject={t("subjects.templates")} query={templatesQuery} />
      <StaleDataNotice subject={t("subjects.protocols")} query={protocolsQuery} />
      <View role="group" aria-label={t("startFrom.title")} style={styles.bar}>
        <AppText variant="overline">{t("startFrom.title")}</AppText>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          {options.length > MAX_CHIP_COUNT && (
            <Chip
              icon="list"
              label={t("startFrom.all", { total: options.length })}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          {options.slice(0, MAX_CHIP_COUNT).map((option) => (
            <Chip
              key={option.id}
              icon={SOURCE_ICONS[option.source]}
              label={option.name}
              accessibleName={t("startFrom.option", { name: option.name })}
              isSelected={option.id === appliedOption?.id}
              onPress={() => selectOption(option)}
            />
          ))}
        </ScrollView>
      </View>
      {appliedOption?.source === "starter" && <StarterNotice />}
      {appliedOption?.hasOtherParts && (
        <AlertCard
          tone="primary"
          title={t("startFrom.partTitle")}
          message={t("startFrom.partMessage")}
        />
      )}
      {isPickerOpen && (
        <TemplatePickerSheet
          title={t("startFrom.title")}
          templates={options}
          onSelect={selectOption}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {unconfirmedOption && (
        <ConfirmSheet
          isDestructive
          title={t("replaceSheet.title")}
          message={t("replaceSheet.message", { name: unconfirmedOption.name })}
          confirmLabel={t("replaceSheet.confirm")}
          cancelLabel={t("replaceSheet.cancel")}
          onConfirm={() => applyOption(unconfirmedOption)}
          onClose={() => setUnconfirmedOption(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  // The chips scroll through the page gutter.
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});

import { useNavigation } from "@react-navigation/native";
import { formatShortDate, isolateDirection, joinParts } from "@rubrica/clinical/common";
import { isEmptyVisit } from "@rubrica/clinical/history";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { FieldErrorContext } from "../../../components/fields/FieldError";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { AppText } from "../../../components/primitives/AppText";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useLanguage } from "../../../i18n/language";
import { useToday } from "../../../store/hooks";
import { spacing } from "../../../theme";
import type { VisitScreenState } from "../hooks/useVisitScreen";
import { StorageFailureNotice } from "./StorageFailureNotice";

type Props = {
  screen: VisitScreenState;
  patientName: string;
  title: string;
  discardLabel: string;
  discardTitle: string;
  /** The footer's buttons. */
  actions: ReactNode;
  children: ReactNode;
};

/** The header, footer and discarding of a form whose parts are saved as a visit's are. */
export function VisitScreen({
  screen: { form, scrolling, submitVisit },
  patientName,
  title,
  discardLabel,
  discardTitle,
  actions,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const language = useLanguage();
  const navigation = useNavigation();
  const today = useToday();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { scrollRef, formRef, registerErrorView } = scrolling;
  const { visit, uploads, isSaving } = form;
  const isEmpty = isEmptyVisit(visit);
  const hasFailedFile = !isSaving && visit.files.some(({ id }) => id in uploads.errors);

  function discardAndLeave(): void {
    setIsConfirmingDiscard(false);
    form.discardVisit();
    navigation.goBack();
  }

  const discardButton = !isEmpty && !isSaving && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={discardLabel}
      onPress={() => setIsConfirmingDiscard(true)}
    />
  );
  // The date field is at the end, and an unfinished visit may be days old.
  const otherDate = visit.date && visit.date !== today && formatShortDate(visit.date, language);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={title}
          subtitle={joinParts([otherDate, isolateDirection(patientName)])}
          action={discardButton}
        />
      }
      footer={
        <>
          <RequestErrorCard error={form.saveError} onRetry={submitVisit} />
          {hasFailedFile && (
            <AlertCard
              tone="danger"
              title={t("noteForm.unsentFiles", { count: visit.files.length })}
            />
          )}
          {form.hasSavedRecords && !isEmpty && (
            <AppText variant="label" color="success" role="status">
              {t("noteForm.partlySaved")}
            </AppText>
          )}
          {actions}
        </>
      }
    >
      <View ref={formRef} collapsable={false} style={[styles.form, isSaving && styles.locked]}>
        <StorageFailureNotice />
        <FieldErrorContext value={registerErrorView}>{children}</FieldErrorContext>
      </View>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={discardTitle}
          message={t("noteForm.discardWarning")}
          confirmLabel={t("common:actions.discard")}
          onConfirm={discardAndLeave}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.sm }, locked: { pointerEvents: "none" } });

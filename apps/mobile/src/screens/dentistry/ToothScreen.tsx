import { getDisplayName } from "@rubrica/clinical/patients";
import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { StateCard } from "../../components/feedback/StateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { PagedList } from "../../components/lists/PagedList";
import { AppText } from "../../components/primitives/AppText";
import { Row } from "../../components/primitives/Row";
import { ToothSummary } from "../../features/dentistry/components/ToothSummary";
import { MonthHeading } from "../../features/history/components/MonthHeading";
import { TimelineEntryRow } from "../../features/history/components/TimelineEntryRow";
import { useTimeline } from "../../features/history/hooks/useTimeline";
import { buildTimelineRows, type TimelineRow } from "../../features/history/timelineRows";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { useLanguage } from "../../i18n/language";
import { useIsOffline } from "../../store/hooks";
import { spacing } from "../../theme";
import type { MainScreenProps } from "../../types/navigation";

export function ToothScreen({ navigation, route }: MainScreenProps<"Tooth">): ReactElement {
  const { t } = useTranslation(["dentistry", "common"]);
  const { patientId, tooth } = route.params;
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { patient } = usePatient(patientId);
  const { entries, query } = useTimeline(patientId, { tooth });
  const { rows } = buildTimelineRows(entries, language);

  function renderRow({ item }: ListRenderItemInfo<TimelineRow>): ReactElement {
    if (item.type === "month") return <MonthHeading label={item.label} isPinned={false} />;
    return (
      <TimelineEntryRow
        patientId={patientId}
        isPatientDeceased={Boolean(patient?.deathDate)}
        {...item}
      />
    );
  }

  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          title={t("common:teeth.tooth", { tooth })}
          subtitle={patient && getDisplayName(patient)}
        />
      }
      footer={
        <Row>
          <Button
            grow
            variant="tinted"
            label={t("tooth.addFile")}
            onPress={() => navigation.navigate("AttachmentForm", { patientId, teeth: [tooth] })}
          />
          <Button
            grow
            label={t("tooth.addNote")}
            onPress={() => navigation.navigate("NoteForm", { patientId, teeth: [tooth] })}
          />
        </Row>
      }
    >
      <PagedList
        query={query}
        subject={t("tooth.subject")}
        data={rows}
        getItemType={(row) => row.type}
        ItemSeparatorComponent={null}
        renderItem={renderRow}
        emptyState={
          <StateCard
            icon="time-outline"
            title={t("tooth.emptyTitle")}
            message={t("tooth.emptyMessage")}
          />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {patient && <ToothSummary patient={patient} tooth={tooth} />}
            {isOffline && (
              <AppText variant="secondary" color="warning">
                {t("tooth.offline")}
              </AppText>
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });

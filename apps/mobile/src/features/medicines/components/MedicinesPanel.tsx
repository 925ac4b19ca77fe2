import { useNavigation } from "@react-navigation/native";
import { listActiveMedicines, listAllMedicines } from "@rubrica/clinical/medicines";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { StateCard } from "../../../components/feedback/StateCard";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useMedicines } from "../hooks/useMedicines";
import { ActiveMedicines } from "./ActiveMedicines";
import { CourseChart } from "./CourseChart";
import { MedicineGroup } from "./MedicineGroup";
import { PastMedicines } from "./PastMedicines";
import { ReactionList } from "./ReactionList";

type Props = { patient: Pick<Patient, "id"> };

/** It does not scroll by itself. */
export function MedicinesPanel({ patient: { id: patientId } }: Props): ReactElement {
  const { t } = useTranslation(["medicines", "common"]);
  const navigation = useNavigation<MainNavigation>();
  const { list, query } = useMedicines(patientId);
  if (!list) return <LoadStateCard subject={t("panel.subject")} query={query} />;

  const hasActiveMedicines = listActiveMedicines(list).length > 0;
  return (
    <View style={styles.panel}>
      <StaleDataNotice subject={t("common:subjects.medicines")} query={query} />
      {hasActiveMedicines ? (
        <ActiveMedicines patientId={patientId} list={list} />
      ) : (
        <StateCard
          icon="medkit-outline"
          title={t("panel.emptyTitle")}
          message={t("panel.emptyMessage")}
        />
      )}
      <MedicineGroup
        title={t("panel.upcoming")}
        medicines={list.upcoming}
        patientId={patientId}
        today={list.today}
      />
      <Button
        variant="outlined"
        icon="add"
        label={t("course.outside")}
        accessibleName={t("panel.addOutside")}
        onPress={() => navigation.navigate("OutsideMedicine", { patientId })}
      />
      <Button
        variant="outlined"
        icon="add"
        label={t("pastForm.title")}
        accessibleName={t("panel.addPast")}
        onPress={() => navigation.navigate("PastMedicine", { patientId })}
      />
      <ReactionList patientId={patientId} reactions={list.reactions} />
      {list.past.length > 0 && <PastMedicines patientId={patientId} list={list} />}
      {listAllMedicines(list).length > 0 && <CourseChart list={list} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md, paddingTop: spacing.xs } });

import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import { formatFrequency } from "@rubrica/clinical/documents";
import { formatMedicineName, listActiveMedicines } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import type { MainNavigation } from "../../../types/navigation";
import { useGetMedicinesQuery } from "../../medicines/api";

export function ReplyMedicinesCard({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation(["replies", "medicines"]);
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const query = useGetMedicinesQuery(patientId);
  const list = query.currentData;
  if (!list) return <LoadStateCard subject={t("medicines.subject")} query={query} />;

  const medicines = [...listActiveMedicines(list), ...list.upcoming];
  return (
    <Card title={t("medicines.title")} subtitle={t("medicines.hint")}>
      {medicines
        .flatMap(({ courses }) => courses)
        .map((course) => (
          <Row key={course.id}>
            <View style={styles.course}>
              <AppText variant="bodyStrong">{formatMedicineName(course)}</AppText>
              <AppText variant="secondary">
                {joinParts([course.dose, formatFrequency(course, language)])}
              </AppText>
            </View>
            <Button
              compact
              variant="outlined"
              label={t("medicines:actions.stop")}
              accessibleName={t("medicines:actionName.stop", { name: formatMedicineName(course) })}
              onPress={() =>
                navigation.navigate("StopMedicine", {
                  patientId,
                  courseId: course.id,
                  isLaterReaction: false,
                })
              }
            />
          </Row>
        ))}
      <Button
        variant="tinted"
        icon="add"
        label={t("medicines.outside")}
        onPress={() => navigation.navigate("OutsideMedicine", { patientId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  course: { flex: 1 },
});

import type { MedicineList } from "@rubrica/clinical/medicines";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { spacing } from "../../../theme";
import { MedicineGroup } from "./MedicineGroup";

const PAGE_SIZE = 8;

type Props = { patientId: string; list: MedicineList };

export function PastMedicines({ patientId, list }: Props): ReactElement {
  const { t } = useTranslation("medicines");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasMore = visibleCount < list.past.length;
  return (
    <View style={styles.section}>
      <MedicineGroup
        title={t("past.title")}
        medicines={list.past.slice(0, visibleCount)}
        patientId={patientId}
        today={list.today}
      />
      {hasMore && (
        <Button
          compact
          variant="link"
          label={t("past.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasMore && list.pastCount > list.past.length && (
        <AppText variant="secondary">
          {t("past.truncated", { shownCount: list.past.length, totalCount: list.pastCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });

import {
  formatDatedValue,
  formatMeasurementName,
  MEASUREMENT_CODES,
} from "@rubrica/clinical/measurements";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { ListRow } from "../../../components/lists/ListRow";
import { AppText } from "../../../components/primitives/AppText";
import { Icon } from "../../../components/primitives/Icon";
import { Sheet } from "../../../components/sheets/Sheet";
import { useLanguage } from "../../../i18n/language";
import { useLatestValues } from "../../measurements/hooks/useLatestValues";

type Props = {
  /** Null in a template, which is offered the whole catalogue. */
  patientId: string | null;
  onSelect: (seriesKey: string) => void;
  onClose: () => void;
};

export function LatestValueSheet({ patientId, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation("editors");
  const language = useLanguage();
  const { latestValues, query } = useLatestValues(patientId);
  const rows = patientId
    ? latestValues?.map((value) => ({
        ...value,
        subtitle: formatDatedValue(value, value.latest, language, "short"),
      }))
    : MEASUREMENT_CODES.map((code) => ({ key: code, code, subtitle: undefined }));

  return (
    <Sheet title={t("valueSheet.title")} subtitle={t("valueSheet.subtitle")} onClose={onClose}>
      <View>
        {!rows && <LoadStateCard subject={t("valueSheet.subject")} query={query} />}
        {rows?.length === 0 && <AppText variant="secondary">{t("valueSheet.empty")}</AppText>}
        {rows?.map((row) => (
          <ListRow
            flat
            key={row.key}
            title={formatMeasurementName(row, language)}
            subtitle={row.subtitle}
            trailing={<Icon name="add" color="primary" />}
            onPress={() => onSelect(row.key)}
          />
        ))}
      </View>
    </Sheet>
  );
}

import { joinParts } from "@rubrica/clinical/common";
import { IMPORT_FIELD_LABELS, type SheetColumn } from "@rubrica/clinical/patientImport";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListRow } from "../../../components/lists/ListRow";
import { Badge } from "../../../components/primitives/Badge";
import { Icon } from "../../../components/primitives/Icon";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import { formatColumnLetter } from "../columnChoices";

type Props = { column: SheetColumn; onPress: () => void };

export function ColumnRow({ column, onPress }: Props): ReactElement {
  const { t } = useTranslation("patientImport");
  const language = useLanguage();
  const { index, heading, field, samples } = column;
  const fieldLabel = field ? IMPORT_FIELD_LABELS[field][language] : t("column.ignored");
  return (
    <ListRow
      title={heading || t("column.name", { letter: formatColumnLetter(index) })}
      subtitle={joinParts(samples) || t("column.empty")}
      trailing={
        <View style={styles.field}>
          <View style={styles.badge}>
            <Badge label={fieldLabel} tone={field ? "primary" : "neutral"} />
          </View>
          <Icon name="chevron-down" size={16} />
        </View>
      }
      trailingLabel={fieldLabel}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: "50%", flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  badge: { flexShrink: 1 },
});

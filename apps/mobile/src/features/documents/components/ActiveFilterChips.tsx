import { formatShortDate } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { getStatusAppearance } from "../../../components/clinical/StatusBadge";
import type { ChoiceOption } from "../../../components/fields/ChoiceChips";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import type { FilterValues } from "./DocumentFilterSheet";

type Props<Type> = {
  filters: FilterValues<Type>;
  typeOptions: readonly ChoiceOption<Type>[];
  onChange: (filters: FilterValues<Type>) => void;
};

/** One chip for each active filter. A tap removes that filter. */
export function ActiveFilterChips<Type>({
  filters,
  typeOptions,
  onChange,
}: Props<Type>): ReactElement {
  const { t } = useTranslation("documents");
  const language = useLanguage();
  const { status, type, from, to } = filters;
  const labels = {
    status: status && getStatusAppearance(status, language).label,
    type: typeOptions.find((option) => option.value === type)?.label,
    from: from && t("filterChips.from", { date: formatShortDate(from, language) }),
    to: to && t("filterChips.to", { date: formatShortDate(to, language) }),
  };

  return (
    <Row wrap style={styles.chips}>
      {Object.entries(labels).map(([filterName, label]) =>
        label ? (
          <Chip
            key={filterName}
            isSelected
            icon="close"
            label={label}
            accessibleName={t("filterChips.remove", { label })}
            onPress={() => onChange({ ...filters, [filterName]: undefined })}
          />
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: spacing.md },
});

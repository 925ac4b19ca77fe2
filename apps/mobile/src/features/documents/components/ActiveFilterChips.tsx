import { formatShortDate } from "@rubrica/clinical/common";
import { DOCUMENT_TYPE_LABELS, type DocumentFilters } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../../components/Chip";
import { Row } from "../../../components/Row";
import { STATUS_APPEARANCE } from "../../../components/StatusBadge";
import { spacing } from "../../../theme";

type Props = { filters: DocumentFilters; onChange: (filters: DocumentFilters) => void };

/** One chip for each active filter. A tap removes that filter. */
export function ActiveFilterChips({ filters, onChange }: Props): ReactElement {
  const { status, type, from, to } = filters;
  const labels = {
    status: status && STATUS_APPEARANCE[status].label,
    type: type && DOCUMENT_TYPE_LABELS[type],
    from: from && `From ${formatShortDate(from)}`,
    to: to && `To ${formatShortDate(to)}`,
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
            accessibleName={`Remove filter ${label}`}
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

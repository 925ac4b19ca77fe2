import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { DocumentListItem } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Avatar } from "../../../components/Avatar";
import { ListRow } from "../../../components/ListRow";
import { STATUS_APPEARANCE, StatusBadge } from "../../../components/StatusBadge";
import { useIsNarrowLayout } from "../../../components/useIsNarrowLayout";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useConflictCopyLabel } from "../hooks/useConflictCopyLabel";

type Props = { document: DocumentListItem };

export function DocumentRow({ document }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const isNarrow = useIsNarrowLayout();
  const getCopyLabel = useConflictCopyLabel();
  const { id, patientName, label, summary, date, status } = document;

  function openDocument(): void {
    if (status === "draft") navigation.navigate("DocumentWizard", { draftId: id });
    else navigation.navigate("DocumentDetail", { documentId: id });
  }

  return (
    <ListRow
      title={patientName}
      subtitle={joinParts([getCopyLabel(document), label], "\n")}
      detail={summary}
      leading={!isNarrow && <Avatar name={patientName} />}
      trailing={
        <View style={styles.trailing}>
          <StatusBadge status={status} />
          <AppText variant="secondary">{formatShortDate(date)}</AppText>
        </View>
      }
      trailingLabel={`${formatShortDate(date)}, ${STATUS_APPEARANCE[status].label}`}
      onPress={openDocument}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: "flex-end", gap: spacing.xxs },
});

import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { describeDocumentRow, type DocumentListItem } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getRowBadge } from "../../../components/clinical/StatusBadge";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { ListRow } from "../../../components/lists/ListRow";
import { AppText } from "../../../components/primitives/AppText";
import { Avatar } from "../../../components/primitives/Avatar";
import { Badge } from "../../../components/primitives/Badge";
import { useLanguage } from "../../../i18n/language";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useConflictCopyLabel } from "../hooks/useConflictCopyLabel";

type Props = { document: DocumentListItem };

export function DocumentRow({ document }: Props): ReactElement {
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const isNarrow = useIsNarrowLayout();
  const getCopyLabel = useConflictCopyLabel();
  const { id, patientName, date, status } = document;
  const { label, summary } = describeDocumentRow(document, language);
  const badge = getRowBadge(document, language);
  const dateText = formatShortDate(date, language);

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
          <Badge {...badge} />
          <AppText variant="secondary">{dateText}</AppText>
        </View>
      }
      trailingLabel={`${dateText}, ${badge.label}`}
      onPress={openDocument}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: "flex-end", gap: spacing.xxs },
});

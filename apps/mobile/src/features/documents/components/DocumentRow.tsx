import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { DocumentListItem } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { Avatar } from "../../../components/Avatar";
import { ListRow } from "../../../components/ListRow";
import { STATUS_APPEARANCE, StatusBadge } from "../../../components/StatusBadge";
import type { MainNavigation } from "../../../types/navigation";

type Props = { document: DocumentListItem };

export function DocumentRow({ document }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { id, patientName, label, date, status } = document;

  function openDocument(): void {
    if (status === "draft") navigation.navigate("DocumentWizard", { draftId: id });
    else navigation.navigate("DocumentDetail", { documentId: id });
  }

  return (
    <ListRow
      title={patientName}
      subtitle={joinParts([label, formatShortDate(date)])}
      leading={<Avatar name={patientName} />}
      trailing={<StatusBadge status={status} />}
      trailingLabel={STATUS_APPEARANCE[status].label}
      onPress={openDocument}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { Reply } from "@rubrica/clinical/replies";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/lists/ListRow";
import { RowGroup } from "../../../components/lists/RowGroup";
import { IconTile } from "../../../components/primitives/IconTile";
import type { MainNavigation } from "../../../types/navigation";

export function ReplyLinks({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation("replies");
  const navigation = useNavigation<MainNavigation>();
  const { documentId, patientId } = reply;
  return (
    <RowGroup title={t("links.title")}>
      <ListRow
        flat
        title={t("links.letter")}
        subtitle={reply.documentLabel}
        leading={<IconTile icon="document-text-outline" />}
        onPress={() => navigation.push("DocumentDetail", { documentId })}
      />
      <ListRow
        flat
        title={t("links.history")}
        subtitle={reply.patientName}
        leading={<IconTile icon="person-outline" />}
        onPress={() => navigation.push("PatientDetail", { patientId })}
      />
    </RowGroup>
  );
}

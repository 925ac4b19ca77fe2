import { useNavigation } from "@react-navigation/native";
import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { ListRow } from "../../../components/lists/ListRow";
import { RowGroup } from "../../../components/lists/RowGroup";
import { Badge } from "../../../components/primitives/Badge";
import { useLanguage } from "../../../i18n/language";
import { useIsOffline } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { useListDocumentRepliesQuery } from "../api";

/** A letter's new and dismissed replies. Takes no room when it has none. */
export function DocumentReplies({ documentId }: { documentId: string }): ReactElement | null {
  const { t } = useTranslation("replies");
  const language = useLanguage();
  const isOffline = useIsOffline();
  const navigation = useNavigation<MainNavigation>();
  const query = useListDocumentRepliesQuery(documentId);
  const replies = query.currentData?.items;
  if (!replies && query.error && !isOffline)
    return <LoadStateCard subject={t("list.subject")} query={query} />;
  if (!replies?.length) return null;

  return (
    <RowGroup title={t("list.title")}>
      {replies.map(({ id, status, senderName, date }) => {
        const isNew = status === "new";
        const statusLabel = isNew ? t("list.new") : t("list.dismissed");
        return (
          <ListRow
            key={id}
            flat
            title={senderName}
            subtitle={joinParts([formatShortDate(date, language), t("sender.unconfirmed")])}
            trailing={<Badge label={statusLabel} tone={isNew ? "primary" : "neutral"} />}
            trailingLabel={statusLabel}
            onPress={() => navigation.push("ReplyDetail", { replyId: id })}
          />
        );
      })}
    </RowGroup>
  );
}

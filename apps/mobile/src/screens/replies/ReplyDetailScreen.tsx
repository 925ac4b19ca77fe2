import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../components/feedback/StaleDataNotice";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { RowGroup } from "../../components/lists/RowGroup";
import { useGetReplyQuery } from "../../features/replies/api";
import { ReplyCard } from "../../features/replies/components/ReplyCard";
import { ReplyDecisionBar } from "../../features/replies/components/ReplyDecisionBar";
import { ReplyFileRow } from "../../features/replies/components/ReplyFileRow";
import { ReplyLinks } from "../../features/replies/components/ReplyLinks";
import { ReplyMedicinesCard } from "../../features/replies/components/ReplyMedicinesCard";
import { ReplyNotice } from "../../features/replies/components/ReplyNotice";
import { StrikeReplyButton } from "../../features/replies/components/StrikeReplyButton";
import type { MainScreenProps } from "../../types/navigation";

export function ReplyDetailScreen({
  route,
  navigation,
}: MainScreenProps<"ReplyDetail">): ReactElement {
  const { t } = useTranslation("replies");
  const query = useGetReplyQuery(route.params.replyId);
  const reply = query.currentData;
  const header = <ScreenHeader title={t("screen.title")} subtitle={reply?.patientName} />;

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!reply) {
    return (
      <Screen header={header}>
        <LoadStateCard subject={t("screen.subject")} query={query} />
      </Screen>
    );
  }

  const isAccepted = reply.status === "accepted";
  const isInHistory = isAccepted && !reply.struckDate;
  return (
    <Screen
      header={header}
      footer={!isAccepted && <ReplyDecisionBar reply={reply} onDismissed={closeScreen} />}
    >
      <StaleDataNotice subject={t("screen.subject")} query={query} />
      <ReplyNotice reply={reply} />
      <ReplyCard reply={reply} />
      {reply.files.length > 0 && (
        <RowGroup title={t("files.title")}>
          {reply.files.map((file, index) => (
            <ReplyFileRow key={file.id} reply={reply} file={file} position={index + 1} />
          ))}
        </RowGroup>
      )}
      {isInHistory && <ReplyMedicinesCard patientId={reply.patientId} />}
      <ReplyLinks reply={reply} />
      {isInHistory && <StrikeReplyButton reply={reply} />}
    </Screen>
  );
}

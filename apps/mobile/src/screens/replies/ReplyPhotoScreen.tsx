import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ZoomablePhoto } from "../../features/attachments/components/ZoomablePhoto";
import { useGetReplyImageQuery } from "../../features/replies/api";
import type { MainScreenProps } from "../../types/navigation";

export function ReplyPhotoScreen({ route }: MainScreenProps<"ReplyPhoto">): ReactElement {
  const { t } = useTranslation("replies");
  const { replyId, fileId, title } = route.params;
  // A stored photo never changes.
  const query = useGetReplyImageQuery(
    { replyId, fileId, size: "full" },
    { refetchOnMountOrArgChange: false },
  );
  const uri = query.currentData;
  return (
    <Screen disableScroll={uri !== undefined} header={<ScreenHeader title={title} />}>
      {uri ? (
        <ZoomablePhoto uri={uri} label={title} />
      ) : (
        <LoadStateCard subject={t("screen.photoSubject")} query={query} />
      )}
    </Screen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { useContentPadding } from "../../../components/layout/useContentPadding";
import { useGetPhotoQuery, type AttachmentKey } from "../api";
import { ZoomablePhoto } from "./ZoomablePhoto";

export function PhotoView({ label, ...key }: AttachmentKey & { label: string }): ReactElement {
  const { t } = useTranslation("attachments");
  const contentPadding = useContentPadding();
  // A stored photo never changes.
  const query = useGetPhotoQuery(key, { refetchOnMountOrArgChange: false });

  if (query.currentData) return <ZoomablePhoto uri={query.currentData} label={label} />;
  return (
    <View style={contentPadding}>
      <LoadStateCard subject={t("viewer.subject")} query={query} />
    </View>
  );
}

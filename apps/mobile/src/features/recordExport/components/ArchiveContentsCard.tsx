import { formatNumber } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { Icon, type IconName } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useGetArchiveContentsQuery } from "../api";
import { formatByteCount } from "../formatByteCount";

const COUNT_ROWS = [
  { name: "patientCount", icon: "people-outline" },
  { name: "documentCount", icon: "document-text-outline" },
  { name: "attachmentCount", icon: "images-outline" },
  { name: "draftCount", icon: "create-outline" },
  { name: "templateCount", icon: "copy-outline" },
  { name: "protocolCount", icon: "layers-outline" },
] as const satisfies { name: string; icon: IconName }[];

export function ArchiveContentsCard(): ReactElement {
  const { t } = useTranslation("recordExport");
  const language = useLanguage();
  const query = useGetArchiveContentsQuery();
  const contents = query.data;
  if (!contents) return <LoadStateCard subject={t("archive.contents.subject")} query={query} />;
  return (
    <Card title={t("archive.contents.title")} subtitle={t("archive.contents.subtitle")}>
      {COUNT_ROWS.map(({ name, icon }) => (
        <Row accessible key={name}>
          <Icon name={icon} color="primary" />
          <AppText style={styles.label}>{t(`archive.contents.${name}`)}</AppText>
          <AppText variant="bodyStrong">{formatNumber(contents[name], language)}</AppText>
        </Row>
      ))}
      {contents.fileByteCount > 0 && (
        <AppText variant="secondary">
          {t("archive.contents.size", { size: formatByteCount(contents.fileByteCount, language) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });

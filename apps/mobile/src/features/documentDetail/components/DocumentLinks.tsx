import { useNavigation } from "@react-navigation/native";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/Toast";
import { ListRow } from "../../../components/lists/ListRow";
import { RowGroup } from "../../../components/lists/RowGroup";
import { Icon } from "../../../components/primitives/Icon";
import { IconTile } from "../../../components/primitives/IconTile";
import type { MainNavigation } from "../../../types/navigation";

type Props = { document: ClinicalDocument };

export function DocumentLinks({ document }: Props): ReactElement {
  const { t } = useTranslation("documentDetail");
  const navigation = useNavigation<MainNavigation>();
  const { verificationCode, patientId, patientName, replacesId } = document;

  async function copyCode(code: string): Promise<void> {
    const isCopied = await setStringAsync(code).catch(() => false);
    if (isCopied) showToast(t("links.codeCopied"));
    else showToast(t("links.copyFailed"), "error");
  }

  return (
    <RowGroup title={t("links.title")}>
      {verificationCode ? (
        <ListRow
          flat
          title={t("links.copyCode")}
          subtitle={verificationCode}
          leading={<IconTile icon="qr-code-outline" />}
          trailing={<Icon name="copy-outline" />}
          onPress={() => copyCode(verificationCode)}
        />
      ) : null}
      <ListRow
        flat
        title={t("links.patientHistory")}
        subtitle={patientName}
        leading={<IconTile icon="person-outline" />}
        onPress={() => navigation.push("PatientDetail", { patientId })}
      />
      {replacesId ? (
        <ListRow
          flat
          title={t("links.openOriginal")}
          subtitle={t("links.originalHint")}
          leading={<IconTile icon="arrow-undo-outline" />}
          onPress={() => navigation.push("DocumentDetail", { documentId: replacesId })}
        />
      ) : null}
    </RowGroup>
  );
}

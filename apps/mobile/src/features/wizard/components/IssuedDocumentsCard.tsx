import { describeDocumentRow } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { IconTile } from "../../../components/primitives/IconTile";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useGetDocumentQuery } from "../../documents/api";

function IssuedDocumentRow({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation("wizard");
  const language = useLanguage();
  const { currentData: document } = useGetDocumentQuery(documentId);
  return (
    <Row>
      <IconTile icon="checkmark-circle" tone="success" />
      <View style={styles.text}>
        <AppText variant="item">
          {document ? describeDocumentRow(document, language).label : t("issuedDocuments.title")}
        </AppText>
        <AppText variant="secondary">
          {document?.verificationCode
            ? t("issuedDocuments.code", { code: document.verificationCode })
            : t("issuedDocuments.signed")}
        </AppText>
      </View>
    </Row>
  );
}

type Props = { documentIds: string[] };

export function IssuedDocumentsCard({ documentIds }: Props): ReactElement {
  return (
    <Card>
      {documentIds.map((documentId) => (
        <IssuedDocumentRow key={documentId} documentId={documentId} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});

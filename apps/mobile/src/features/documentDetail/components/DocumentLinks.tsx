import { useNavigation } from "@react-navigation/native";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { showToast } from "../../../components/feedback/Toast";
import { ListRow } from "../../../components/lists/ListRow";
import { RowGroup } from "../../../components/lists/RowGroup";
import { Icon } from "../../../components/primitives/Icon";
import { IconTile } from "../../../components/primitives/IconTile";
import type { MainNavigation } from "../../../types/navigation";

async function copyCode(code: string): Promise<void> {
  const isCopied = await setStringAsync(code).catch(() => false);
  if (isCopied) showToast("Code copied");
  else showToast("The code could not be copied.", "error");
}

type Props = { document: ClinicalDocument };

export function DocumentLinks({ document }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { verificationCode, patientId, patientName, replacesId } = document;
  return (
    <RowGroup title="Details">
      {verificationCode ? (
        <ListRow
          flat
          title="Copy code"
          subtitle={verificationCode}
          leading={<IconTile icon="qr-code-outline" />}
          trailing={<Icon name="copy-outline" />}
          onPress={() => copyCode(verificationCode)}
        />
      ) : null}
      <ListRow
        flat
        title="Patient history"
        subtitle={patientName}
        leading={<IconTile icon="person-outline" />}
        onPress={() => navigation.push("PatientDetail", { patientId })}
      />
      {replacesId ? (
        <ListRow
          flat
          title="Open the original"
          subtitle="The document that this one replaced"
          leading={<IconTile icon="arrow-undo-outline" />}
          onPress={() => navigation.push("DocumentDetail", { documentId: replacesId })}
        />
      ) : null}
    </RowGroup>
  );
}

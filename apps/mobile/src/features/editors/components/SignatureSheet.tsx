import type { Printout } from "@rubrica/clinical/printouts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { Row } from "../../../components/primitives/Row";
import { Sheet } from "../../../components/sheets/Sheet";
import { BlockView } from "../../printout/components/BlockView";
import { createSignaturePath, type Stroke } from "../signaturePath";
import { SignaturePad } from "./SignaturePad";

type Props = {
  printout: Pick<Printout, "language" | "title" | "blocks">;
  onSign: (path: string) => void;
  onClose: () => void;
};

/** What the signer is handed: the document as it prints and the pad, all in its language. */
export function SignatureSheet({ printout, onSign, onClose }: Props): ReactElement {
  const { language, title, blocks } = printout;
  const [signer] = blocks.flatMap((block) => (block.type === "signatures" ? block.signers : []));
  const { t } = useTranslation(["editors", "common"], { lng: language });
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const path = createSignaturePath(strokes);
  const textBlocks = blocks.filter(({ type }) => type !== "signatures");

  return (
    <Sheet
      disableContentDrag
      title={title}
      subtitle={t("signatureSheet.instruction")}
      closeLabel={t("common:actions.close")}
      onClose={onClose}
    >
      {textBlocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
      <FieldFrame label={t("signatureSheet.signatureOf", { name: signer?.name ?? "" })}>
        <SignaturePad label={t("signatureSheet.pad")} strokes={strokes} onChange={setStrokes} />
      </FieldFrame>
      <Row>
        <Button
          variant="outlined"
          label={t("signatureSheet.clear")}
          onPress={() => setStrokes([])}
        />
        <Button
          grow
          label={t("signatureSheet.accept")}
          disabled={path === null}
          onPress={() => path !== null && onSign(path)}
        />
      </Row>
    </Sheet>
  );
}

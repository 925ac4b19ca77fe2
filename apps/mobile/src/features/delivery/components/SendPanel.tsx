import type { ReactElement } from "react";
import { usePdfUpload } from "../../pdf/hooks/usePdfUpload";
import { SendForm } from "./SendForm";

type Props = { documentIds: string[]; patientId: string; onDone: () => void };

/** The step after issue. The PDFs upload in the background, and sending does not wait for them. */
export function SendPanel(props: Props): ReactElement {
  usePdfUpload(props.documentIds);
  return <SendForm {...props} />;
}

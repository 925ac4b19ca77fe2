import type { DocumentType } from "@rubrica/clinical/documents";
import type { ComponentType, ReactElement } from "react";
import type { BodyEditorProps } from "../../../types/bodyEditor";
import { PrescriptionEditor } from "../../prescriptions/components/PrescriptionEditor";
import { CertificateEditor } from "./CertificateEditor";
import { ExamEditor } from "./ExamEditor";
import { GeneralDocumentEditor } from "./GeneralDocumentEditor";
import { MergePatientContext } from "./MergeToolbar";
import { EditedBodyContext } from "./NewBlankSheet";

const EDITORS: Record<DocumentType, ComponentType<BodyEditorProps>> = {
  prescription: PrescriptionEditor,
  exam: ExamEditor,
  certificate: CertificateEditor,
  other: GeneralDocumentEditor,
};

export function BodyEditor(props: BodyEditorProps): ReactElement {
  const Editor = EDITORS[props.body.type];
  return (
    <MergePatientContext value={props.target?.patientId ?? null}>
      <EditedBodyContext value={props}>
        <Editor {...props} />
      </EditedBodyContext>
    </MergePatientContext>
  );
}

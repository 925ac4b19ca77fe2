import type { DocumentBody } from "@rubrica/clinical/documents";

export type WizardRoutes = {
  /** The wizard skips each step whose answer is given. */
  DocumentWizard: {
    /** Reopens an existing draft. */
    draftId?: string;
    patientId?: string;
    /** A chosen type and kind; the wizard adds the kind's initial values. */
    choice?: Pick<DocumentBody, "type" | "kind">;
    /** A prefilled body, such as a renewal, used as it is. */
    initialBody?: DocumentBody;
    replacesId?: string;
  };
  SignTogether: { patientId: string; documentIds?: string[] };
};

import type { DocumentBody } from "@rubrica/clinical/documents";
import type { Template } from "@rubrica/clinical/templates";

export type DocumentTypeChoice = Pick<DocumentBody, "type" | "kind">;

export type WizardRoutes = {
  /** The wizard skips each step whose answer is given. */
  DocumentWizard: {
    /** Reopens an existing draft. */
    draftId?: string;
    patientId?: string;
    /** A chosen type and kind; the wizard adds the kind's initial values. */
    choice?: DocumentTypeChoice;
    /** One of My documents, of the type and kind of `choice`. The draft starts from it. */
    template?: Template;
    /** A prefilled body, such as a renewal, used as it is. */
    initialBody?: DocumentBody;
    /** Opens the fields of the first medicine of `initialBody`. */
    isDoseChange?: boolean;
    replacesId?: string;
    /** The patient's drafts that were written before this one, to be signed together with it. */
    earlierDraftIds?: string[];
    /** Ends at the body step, for a draft that is signed together with others. */
    returnOnDone?: boolean;
  };
  SignTogether: { patientId: string; documentIds?: string[] };
  SendDocuments: { patientId: string; documentIds: string[] };
};

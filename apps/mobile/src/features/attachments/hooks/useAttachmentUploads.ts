import { findTitleError, type PendingAttachment } from "@rubrica/clinical/attachments";
import { useEffect, useRef, useState } from "react";
import { isRetryableError } from "../../../api/errors";
import type { FileSource } from "../../../services/filePicker";
import { useAppDispatch } from "../../../store/hooks";
import type { AttachmentDetails } from "../api";
import { uploadAttachment } from "../attachmentThunks";
import { deletePendingAttachments, pickAttachments, type PickingProblem } from "../pickAttachments";

export type AttachmentUploads = {
  patientId: string;
  /** The files that the server does not have yet. */
  files: PendingAttachment[];
  storedCount: number;
  /** True from the opening of a picker until its photos are scaled. */
  isPicking: boolean;
  /** Why the last pick gave fewer files than were chosen. */
  problems: PickingProblem[];
  /** The file that is being sent. */
  progress: { id: string; fraction: number } | null;
  /** The last failure of each file, by id. */
  errors: Record<string, unknown>;
  addFiles: (source: FileSource) => Promise<void>;
  renameFile: (id: string, title: string) => void;
  removeFile: (id: string) => void;
  /** Resolves to true once every file is stored. Never rejects: a failed file stays in `files`. */
  uploadAll: (details: AttachmentDetails) => Promise<boolean>;
};

/**
 * Picks and uploads the files of a form, which owns `files`. `updateFiles` must apply `update` to
 * the current files, because a form can be reopened and changed during an upload.
 */
export function useAttachmentUploads(
  patientId: string,
  files: PendingAttachment[],
  updateFiles: (update: (files: PendingAttachment[]) => PendingAttachment[]) => void,
): AttachmentUploads {
  const dispatch = useAppDispatch();
  const [storedCount, setStoredCount] = useState(0);
  const [isPicking, setIsPicking] = useState(false);
  const [problems, setProblems] = useState<PickingProblem[]>([]);
  const [progress, setProgress] = useState<AttachmentUploads["progress"]>(null);
  const [errors, setErrors] = useState<AttachmentUploads["errors"]>({});
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function addFiles(source: FileSource): Promise<void> {
    setIsPicking(true);
    setProblems([]);
    const picked = await dispatch(pickAttachments(source));
    // The form can close while photos are scaled, as it does when the session expires.
    if (!isMounted.current) return dispatch(deletePendingAttachments(picked.files));
    if (picked.files.length > 0) updateFiles((current) => [...current, ...picked.files]);
    setProblems(picked.problems);
    setIsPicking(false);
  }

  function removeFile(id: string): void {
    dispatch(deletePendingAttachments(files.filter((file) => file.id === id)));
    updateFiles((current) => current.filter((file) => file.id !== id));
  }

  /** Resolves to the failure, or to null. */
  function uploadFile(file: PendingAttachment, details: AttachmentDetails): Promise<unknown> {
    const onUploadProgress = (fraction: number): void =>
      // Axios throttles these events, so the last one can follow the response.
      setProgress((current) => (current?.id === file.id ? { ...current, fraction } : current));
    setProgress({ id: file.id, fraction: 0 });
    return dispatch(uploadAttachment(file, { ...details, patientId, onUploadProgress })).then(
      () => null,
      (error: unknown) => error,
    );
  }

  async function uploadAll(details: AttachmentDetails): Promise<boolean> {
    if (isPicking || progress || files.some(({ title }) => findTitleError(title))) return false;
    setErrors({});
    setProblems([]);
    let hasFailed = false;
    for (const file of files) {
      const error = await uploadFile(file, details);
      if (error) {
        hasFailed = true;
        setErrors((current) => ({ ...current, [file.id]: error }));
        // The files after it would fail in the same way.
        if (isRetryableError(error)) break;
      } else {
        updateFiles((current) => current.filter(({ id }) => id !== file.id));
        setStoredCount((count) => count + 1);
      }
    }
    setProgress(null);
    return !hasFailed;
  }

  return {
    patientId,
    files,
    storedCount,
    isPicking,
    problems,
    progress,
    errors,
    addFiles,
    renameFile: (id, title) =>
      updateFiles((current) => current.map((file) => (file.id === id ? { ...file, title } : file))),
    removeFile,
    uploadAll,
  };
}

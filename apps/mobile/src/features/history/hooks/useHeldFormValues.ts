import { useEffect, useEffectEvent, useId } from "react";
import type { FieldValues, UseFormSubscribe } from "react-hook-form";
import { useAppDispatch } from "../../../store/hooks";
import { closeEditor } from "../../../store/outboxSlice";

/** Calls `holdValues` on each change of a form. Unmounting closes the editor `editorKey`. */
export function useHeldFormValues<Values extends FieldValues>(
  subscribeToForm: UseFormSubscribe<Values>,
  holdValues: (values: Values, editorKey: string) => void,
): void {
  const dispatch = useAppDispatch();
  const editorKey = useId();
  const handleChange = useEffectEvent((values: Values) => holdValues(values, editorKey));

  useEffect(() => {
    const unsubscribe = subscribeToForm({
      formState: { values: true },
      callback: ({ values }) => handleChange(values),
    });
    return () => {
      unsubscribe();
      dispatch(closeEditor(editorKey));
    };
  }, [dispatch, subscribeToForm, editorKey]);
}

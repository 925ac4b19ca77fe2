import {
  localizeFieldErrors,
  type FieldErrors,
  type LocalizedFieldErrors,
} from "@rubrica/clinical/common";
import { useState, type Dispatch, type SetStateAction } from "react";
import { useLanguage } from "../../../i18n/language";

const NO_ERRORS: FieldErrors = {};

export type EditStatus = {
  isDirty: boolean;
  /** Shows errors from now on, and returns the current ones. */
  revealErrors: () => FieldErrors;
};

type EditedValues<Values> = EditStatus & {
  values: Values;
  setValues: Dispatch<SetStateAction<Values>>;
  errors: FieldErrors;
};

/** Form state for the controlled body editors. Errors stay hidden until the first attempt to save. */
export function useEditedValues<Values>(
  initialValues: Values,
  validateValues: (values: Values) => LocalizedFieldErrors,
): EditedValues<Values> {
  const language = useLanguage();
  const [savedValues] = useState(initialValues);
  const [values, setValues] = useState(savedValues);
  const [showsErrors, setShowsErrors] = useState(false);

  function findErrors(): FieldErrors {
    return localizeFieldErrors(validateValues(values), language);
  }

  function revealErrors(): FieldErrors {
    setShowsErrors(true);
    return findErrors();
  }

  return {
    values,
    setValues,
    errors: showsErrors ? findErrors() : NO_ERRORS,
    isDirty: values !== savedValues,
    revealErrors,
  };
}

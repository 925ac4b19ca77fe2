import { useEffect, useRef, useState, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import { showToast } from "../components/feedback/Toast";
import type { RegisterErrorView } from "../components/fields/FieldError";

/** Leaves room above an error for the label and input that it belongs to. */
const FIELD_CLEARANCE = 200;

type ErrorScrolling = {
  scrollRef: RefObject<ScrollView | null>;
  /** For the view that wraps the whole form. */
  formRef: RefObject<View | null>;
  /** The value of `FieldErrorContext`. */
  registerErrorView: RegisterErrorView;
  /** Acts after the next render. `fallbackMessage` is a toast for an error that no field shows. */
  scrollToFirstError: (fallbackMessage: string) => void;
};

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

export function useErrorScrolling(): ErrorScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);
  const errorViews = useRef(new Set<View>());
  const [request, setRequest] = useState<{ fallbackMessage: string } | null>(null);

  function registerErrorView(view: View): () => void {
    errorViews.current.add(view);
    return () => void errorViews.current.delete(view);
  }

  useEffect(() => {
    const form = formRef.current;
    if (!request || !form) return;
    if (errorViews.current.size === 0) return showToast(request.fallbackMessage, "error");
    void Promise.all([...errorViews.current].map((view) => measureTop(view, form))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_CLEARANCE) }),
    );
  }, [request]);

  return {
    scrollRef,
    formRef,
    registerErrorView,
    scrollToFirstError: (fallbackMessage) => setRequest({ fallbackMessage }),
  };
}

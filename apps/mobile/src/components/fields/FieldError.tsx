import { createContext, use, useEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../primitives/AppText";

/** Returns the function that unregisters `view`. */
export type RegisterErrorView = (view: View) => () => void;

/** Receives the view of each visible error, so that a long form can scroll to the first one. */
export const FieldErrorContext = createContext<RegisterErrorView | null>(null);

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  const registerErrorView = use(FieldErrorContext);
  const viewRef = useRef<View>(null);
  const isVisible = Boolean(message);

  useEffect(
    () => (viewRef.current ? registerErrorView?.(viewRef.current) : undefined),
    [registerErrorView, isVisible],
  );

  if (!isVisible) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <AppText variant="secondary" color="danger" role="alert">
        {message}
      </AppText>
    </View>
  );
}

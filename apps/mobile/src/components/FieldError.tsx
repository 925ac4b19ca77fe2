import { createContext, use, type ReactElement, type RefCallback } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

/** Receives the view of each visible error, so that a long form can scroll to the first one. */
export const FieldErrorRefContext = createContext<RefCallback<View> | null>(null);

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  const registerErrorView = use(FieldErrorRefContext);
  if (!message) return null;
  return (
    <View ref={registerErrorView} collapsable={false}>
      <AppText variant="secondary" color="danger" role="alert">
        {message}
      </AppText>
    </View>
  );
}

import type { ReactElement } from "react";
import { AppText } from "../components/AppText";

export function AuthStack(): ReactElement {
  return <AppText>Sign in</AppText>;
}

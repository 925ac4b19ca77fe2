import type { ReactNode } from "react";

type Props = { children: ReactNode };

export function AppLockGate({ children }: Props): ReactNode {
  return children;
}

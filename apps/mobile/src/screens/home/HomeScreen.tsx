import type { ReactElement } from "react";
import { ScreenHeader } from "../../components/ScreenHeader";

export function HomeScreen(): ReactElement {
  return <ScreenHeader hideBack title="Home" />;
}

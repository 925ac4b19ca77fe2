import { joinParts } from "@rubrica/clinical/common";
import { formatRegistration } from "@rubrica/clinical/printouts";
import { useEffect, useState, type ReactElement } from "react";
import { AppState } from "react-native";
import { HeroHeader } from "../../../components/layout/HeroHeader";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { Avatar } from "../../../components/primitives/Avatar";
import { useProfessional } from "../../../store/hooks";

function getGreeting(): string {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return "Good morning";
  return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}

export function HomeHeader(): ReactElement {
  const professional = useProfessional();
  const isNarrow = useIsNarrowLayout();
  const [greeting, setGreeting] = useState(getGreeting);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => setGreeting(getGreeting()));
    return () => subscription.remove();
  }, []);

  return (
    <HeroHeader
      eyebrow={greeting}
      title={professional.name}
      subtitle={joinParts([professional.specialty, formatRegistration(professional)])}
      trailing={!isNarrow && <Avatar name={professional.name} size={52} />}
    />
  );
}

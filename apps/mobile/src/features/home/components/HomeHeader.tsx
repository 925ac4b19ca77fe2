import { joinParts } from "@rubrica/clinical/common";
import { formatRegistration } from "@rubrica/clinical/printouts";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { HeroHeader } from "../../../components/layout/HeroHeader";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { Avatar } from "../../../components/primitives/Avatar";
import { useProfessional } from "../../../store/hooks";

function getDayPeriod(): "morning" | "afternoon" | "evening" {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return "morning";
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation("home");
  const professional = useProfessional();
  const isNarrow = useIsNarrowLayout();
  const [dayPeriod, setDayPeriod] = useState(getDayPeriod);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => setDayPeriod(getDayPeriod()));
    return () => subscription.remove();
  }, []);

  return (
    <HeroHeader
      eyebrow={t(`greeting.${dayPeriod}`)}
      title={professional.name}
      subtitle={joinParts([professional.specialty, formatRegistration(professional)])}
      trailing={!isNarrow && <Avatar name={professional.name} size={52} />}
    />
  );
}

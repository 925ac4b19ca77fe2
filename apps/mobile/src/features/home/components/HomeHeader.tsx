import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import { formatRegistration } from "@rubrica/clinical/printouts";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { HeroHeader } from "../../../components/layout/HeroHeader";
import { useProfessional } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";

function getDayPeriod(): "morning" | "afternoon" | "evening" {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return "morning";
  return hour >= 12 && hour < 18 ? "afternoon" : "evening";
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation("home");
  const professional = useProfessional();
  const navigation = useNavigation<MainNavigation>();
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
      trailing={
        <IconButton
          icon="settings-outline"
          label={t("shortcuts.Settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    />
  );
}

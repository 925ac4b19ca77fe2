import { FlashList } from "@shopify/flash-list";
import { useCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { RequestErrorCard } from "../../components/feedback/RequestErrorCard";
import { SearchField } from "../../components/fields/SearchField";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useContentPadding } from "../../components/layout/useContentPadding";
import { ListRow } from "../../components/lists/ListRow";
import { AppText } from "../../components/primitives/AppText";
import { Icon } from "../../components/primitives/Icon";
import { useListTimeZonesQuery, useUpdateProfileMutation } from "../../features/settings/api";
import {
  formatPlace,
  formatTimeZone,
  getCurrentZoneName,
  searchTimeZones,
  type TimeZoneMatch,
} from "../../features/settings/timeZoneNames";
import { useLanguage } from "../../i18n/language";
import { useProfessional } from "../../store/hooks";
import { spacing } from "../../theme";
import type { MainScreenProps } from "../../types/navigation";
import { useRetryableTask } from "../../utils/useRetryableTask";

export function TimeZoneScreen({ navigation }: MainScreenProps<"TimeZone">): ReactElement {
  const { t } = useTranslation("settings");
  const language = useLanguage();
  const currentTimeZone = getCurrentZoneName(useProfessional().timeZone);
  const deviceTimeZone = useCalendars()[0].timeZone;
  const contentPadding = useContentPadding();
  const [searchText, setSearchText] = useState("");
  const query = useListTimeZonesQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const save = useRetryableTask(async (timeZone: string) => {
    await updateProfile({ timeZone }).unwrap();
    navigation.popTo("Settings");
  });

  const timeZones = query.currentData
    ? [currentTimeZone, deviceTimeZone ?? currentTimeZone, ...query.currentData.timeZones]
    : [];

  function describeMatch({ timeZone, otherCity }: TimeZoneMatch): string | undefined {
    if (otherCity) return t("timeZone.otherCity", { city: formatPlace(otherCity, language) });
    const isDeviceZone = deviceTimeZone && timeZone === getCurrentZoneName(deviceTimeZone);
    return isDeviceZone ? t("timeZone.phoneZone") : undefined;
  }

  function renderTimeZone({ item }: { item: TimeZoneMatch }): ReactElement {
    const { timeZone } = item;
    const isCurrent = timeZone === currentTimeZone;
    return (
      <ListRow
        flat
        title={formatTimeZone(timeZone, language)}
        subtitle={describeMatch(item)}
        trailing={isCurrent && <Icon name="checkmark-circle" color="primary" />}
        trailingLabel={isCurrent ? t("timeZone.selected") : undefined}
        onPress={() => void save.runTask(timeZone)}
      />
    );
  }

  return (
    <Screen
      disableScroll
      header={<ScreenHeader title={t("timeZone.title")} subtitle={t("timeZone.subtitle")} />}
    >
      <View style={styles.search}>
        <SearchField label={t("timeZone.search")} value={searchText} onChangeText={setSearchText} />
        <RequestErrorCard error={save.error} onRetry={save.retryTask} />
      </View>
      <FlashList
        data={searchTimeZones(timeZones, searchText)}
        keyExtractor={({ timeZone }) => timeZone}
        renderItem={renderTimeZone}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListEmptyComponent={
          query.currentData ? (
            <AppText variant="secondary">{t("timeZone.noMatch")}</AppText>
          ) : (
            <LoadStateCard subject={t("timeZone.subject")} query={query} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

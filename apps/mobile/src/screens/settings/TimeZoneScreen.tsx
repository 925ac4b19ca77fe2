import { FlashList } from "@shopify/flash-list";
import { useCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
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
  formatTimeZone,
  getCurrentZoneName,
  searchTimeZones,
  type TimeZoneMatch,
} from "../../features/settings/timeZoneNames";
import { useProfessional } from "../../store/hooks";
import { spacing } from "../../theme";
import type { MainScreenProps } from "../../types/navigation";
import { useRetryableTask } from "../../utils/useRetryableTask";

export function TimeZoneScreen({ navigation }: MainScreenProps<"TimeZone">): ReactElement {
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
    if (otherCity) return `Includes ${otherCity}`;
    const isDeviceZone = deviceTimeZone && timeZone === getCurrentZoneName(deviceTimeZone);
    return isDeviceZone ? "This phone's time zone" : undefined;
  }

  function renderTimeZone({ item }: { item: TimeZoneMatch }): ReactElement {
    const { timeZone } = item;
    const isCurrent = timeZone === currentTimeZone;
    return (
      <ListRow
        flat
        title={formatTimeZone(timeZone)}
        subtitle={describeMatch(item)}
        trailing={isCurrent && <Icon name="checkmark-circle" color="primary" />}
        trailingLabel={isCurrent ? "selected" : undefined}
        onPress={() => void save.runTask(timeZone)}
      />
    );
  }

  return (
    <Screen
      disableScroll
      header={<ScreenHeader title="Time zone" subtitle="Sets the date and time of issue" />}
    >
      <View style={styles.search}>
        <SearchField label="Search by city" value={searchText} onChangeText={setSearchText} />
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
            <AppText variant="secondary">No match. Try the nearest large city.</AppText>
          ) : (
            <LoadStateCard subject="time zones" query={query} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

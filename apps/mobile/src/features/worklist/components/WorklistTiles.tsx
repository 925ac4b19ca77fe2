import { useNavigation } from "@react-navigation/native";
import { MAX_TILE_COUNT, type WorklistName } from "@rubrica/clinical/worklist";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { AppText } from "../../../components/primitives/AppText";
import { Icon, type IconName } from "../../../components/primitives/Icon";
import { Touchable } from "../../../components/primitives/Touchable";
import { useIsOffline } from "../../../store/hooks";
import { colors, radii, spacing, tones, type Tone } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useWorklistCounts } from "../hooks/useWorklistCounts";

type Tile = { name: WorklistName; icon: IconName; tone: Tone };

/** The most pressing first. */
const TILES: Tile[] = [
  { name: "failedDeliveries", icon: "alert-circle-outline", tone: "danger" },
  { name: "replies", icon: "mail-unread-outline", tone: "primary" },
  { name: "drafts", icon: "create-outline", tone: "warning" },
  { name: "renewals", icon: "repeat", tone: "warning" },
  { name: "awaiting", icon: "hourglass-outline", tone: "neutral" },
];

const MIN_TILE_WIDTH = 88;

function CountTile({ name, icon, tone, count }: Tile & { count: number }): ReactElement {
  const { t } = useTranslation("worklist");
  const navigation = useNavigation<MainNavigation>();
  const countText = count < MAX_TILE_COUNT ? String(count) : `${MAX_TILE_COUNT - 1}+`;
  // With large text fewer tiles share a row, and their words stay whole.
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const { foreground } = tones[tone];
  return (
    <Touchable
      role="button"
      label={`${t(`${name}.title`)}, ${countText}`}
      onPress={() => navigation.navigate("Worklist", { name })}
      style={[styles.tile, { minWidth }]}
    >
      <View style={styles.figure}>
        <AppText variant="hero" color={foreground}>
          {countText}
        </AppText>
        <Icon name={icon} color={foreground} size={18} />
      </View>
      <AppText variant="badge" color="textSecondary">
        {t(`${name}.title`)}
      </AppText>
    </Touchable>
  );
}

/** A tile for each list that has rows. It takes no room while loading, or when all are empty. */
export function WorklistTiles(): ReactElement {
  const { t } = useTranslation("worklist");
  const isOffline = useIsOffline();
  const { counts, query } = useWorklistCounts();
  const tiles = TILES.filter(({ name }) => counts[name] > 0);
  const hasFailed = !query.currentData && query.error !== undefined && !isOffline;
  return (
    <>
      <StaleDataNotice subject={t("tiles.subject")} query={query} />
      {hasFailed && <LoadStateCard subject={t("tiles.subject")} query={query} />}
      {tiles.length > 0 && (
        <View role="group" aria-label={t("tiles.title")} style={styles.tiles}>
          {tiles.map((tile) => (
            <CountTile key={tile.name} {...tile} count={counts[tile.name]} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    paddingVertical: spacing.xs,
    paddingHorizontal: 8,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.tile,
  },
  figure: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});

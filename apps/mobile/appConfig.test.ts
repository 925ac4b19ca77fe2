import { execSync } from "node:child_process";
import { languageSchema } from "@rubrica/clinical/common";
import { Platform } from "react-native";
import { findEnglishWords } from "../../test/support/findEnglishWords";
import appJson from "./app.json";

type ManifestEntry = { $: Record<string, string> };

/** The native files' contents after every config plugin has run. */
const { ios, android } = JSON.parse(
  execSync("npx expo config --type introspect --json", {
    cwd: __dirname,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }),
)._internal.modResults;

if (Platform.OS === "ios") {
  test("the app adopts the scene life cycle", () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    });
  });

  test("only the camera, Face ID and photos have a usage description", () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("both languages are declared", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(languageSchema.options);
  });

  test("the English usage descriptions are those of Info.plist", () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    expect(appJson.expo.locales.en.ios).toEqual(Object.fromEntries(descriptions));
  });

  test("each usage description is translated", () => {
    const { en, "pt-BR": portuguese } = appJson.expo.locales;
    expect(Object.keys(portuguese.ios)).toEqual(Object.keys(en.ios));
    expect(Object.values(portuguese.ios).flatMap(findEnglishWords)).toEqual([]);
  });
} else {
  test("the app's languages are declared", () => {
    expect(android.manifest.manifest.application[0].$["android:localeConfig"]).toBe(
      "@xml/locales_config",
    );
  });

  test("a change of language does not restart the activity", () => {
    const [mainActivity] = android.manifest.manifest.application[0].activity;
    expect(mainActivity.$["android:configChanges"].split("|")).toEqual(
      expect.arrayContaining(["locale", "layoutDirection"]),
    );
  });

  test("the minimum version is Android 10", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "android.minSdkVersion",
      value: "29",
    });
  });

  // expo-screen-capture needs DETECT_SCREEN_CAPTURE at launch, so that one must not be blocked.
  test("exactly the unused permissions are blocked", () => {
    const permissions: ManifestEntry[] = android.manifest.manifest["uses-permission"];
    const blockedNames = permissions
      .filter(({ $ }) => $["tools:node"] === "remove")
      .map(({ $ }) => $["android:name"]);
    expect(blockedNames.sort()).toEqual(
      [
        "READ_EXTERNAL_STORAGE",
        "READ_MEDIA_IMAGES",
        "RECORD_AUDIO",
        "SYSTEM_ALERT_WINDOW",
        "WRITE_EXTERNAL_STORAGE",
      ].map((name) => `android.permission.${name}`),
    );
  });

  test("backup is off", () => {
    expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
}

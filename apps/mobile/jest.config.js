const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@reduxjs",
  "@shopify/flash-list",
  "immer",
  "react-redux",
  "standard-navigation",
];

module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/../../test/native/setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
  })),
};

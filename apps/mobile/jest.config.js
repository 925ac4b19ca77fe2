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
    // Metro's caller, as `experiments.reactCompiler` sets it, so that tests run compiled components.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/../../test/native/setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
  })),
};

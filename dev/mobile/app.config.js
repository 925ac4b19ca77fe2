const { expo: releaseConfig } = require("../../apps/mobile/app.json");

// Asset paths are relative to the project that holds the config.
const config = JSON.parse(
  JSON.stringify(releaseConfig).replaceAll("./assets/", "../../apps/mobile/assets/"),
);

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { bundler: "metro", favicon: config.icon },
};

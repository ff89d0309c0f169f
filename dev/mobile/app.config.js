const { expo } = require("../../mobile/app.json");

// Plugins configure native builds, which use mobile/app.json directly.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", lang: "el" },
};

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

function createProject(platform, testDirectory) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.ts?(x)`],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@shopify|fast-check|pure-rand|"),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  // Only the device adapters branch on the platform, so only their tests also run as Android.
  projects: [createProject("ios", "__tests__"), createProject("android", "__tests__/devices")],
};

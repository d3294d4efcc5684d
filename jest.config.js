const { transformIgnorePatterns } = require("jest-expo/jest-preset");

module.exports = {
  // One for each platform. More would each transform the same React Native files.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/actWarnings.js", "<rootDir>/src/testing/setup.js"],
    // These ship as ES modules only, so Babel has to transform them.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace("(?!(", "(?!(uuid|p-timeout|")),
  })),
};

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.js"],
    // uuid ships as an ES module only, so Babel has to transform it.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace("(?!(", "(?!(uuid|")),
  })),
};

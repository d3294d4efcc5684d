const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.venv/", ".expo/", ".data/", "coverage/", "ios/", "android/", "training/cache/"]),
  // Expo's TypeScript rules leave out .mts, which the scripts use.
  expo.map((config) =>
    config.files?.includes("**/*.ts") ? { ...config, files: [...config.files, "**/*.mts"] } : config,
  ),
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "src/services", from: ["src/contexts", "src/hooks", "src/components", "src/screens"] },
            { target: "src/hooks", from: ["src/components", "src/screens"] },
            { target: "src/components", from: "src/screens" },
            { target: "src", from: "server" },
            { target: "server", from: "src" },
            { target: "contract", from: ["src", "server"] },
          ],
        },
      ],
      // tsc already checks these, and they parse every imported package again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    // These guard what Metro can inline, which matters only in the app.
    ignores: ["App.tsx", "src/**"],
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  {
    files: ["src/testing/setup.js"],
    languageOptions: { globals: { jest: "readonly", beforeEach: "readonly" } },
  },
]);

const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** The backend's folders, as docs/architecture.md lists them. A folder imports only from the rows under its own. */
const BACKEND_ORDER = [
  ["cli"],
  ["app"],
  ["compare"],
  ["checks", "color-season"],
  ["auth", "billing", "challenge", "referrals", "stats"],
  ["account", "reviews"],
  ["quota", "media"],
  ["users", "rate-limits"],
  ["db"],
  ["stylist", "http"],
  ["photos"],
];

const backendZones = BACKEND_ORDER.flatMap((row, index) =>
  row.map((folder) => ({
    target: `server/src/${folder}/**/!(*.test).ts`,
    from: BACKEND_ORDER.slice(0, index + 1)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => `server/src/${other}`),
    message: "See the import order in docs/architecture.md.",
  })),
).filter(({ from }) => from.length > 0);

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
            ...backendZones,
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
    files: ["src/testing/*.js"],
    languageOptions: { globals: { jest: "readonly", beforeEach: "readonly", afterEach: "readonly" } },
  },
]);

const { format } = require("node:util");

// React only prints these. Each means that the screen changed at a moment when the test was not waiting for it.
const ACT_WARNING = /\bact\(/;

const warnings = [];
const printError = console.error;

console.error = (...parts) => {
  if (ACT_WARNING.test(String(parts[0]))) warnings.push(new Error(format(...parts)));
  else printError(...parts);
};

// This hook must come before Testing Library's own. That one lets timers run before it unmounts, such as the tab bar's,
// which then update the screen of a finished test.
afterEach(async () => {
  await require("@testing-library/react-native").cleanupAsync();
  const [first] = warnings.splice(0);
  if (first) throw first;
});

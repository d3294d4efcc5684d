import { expect, test } from "vitest";
import { nameOf } from "./name";

test.each([
  ["blue jeans", { part: "bottom", type: "jeans", color: "blue", fabric: "denim", shape: "straight" }],
  ["light blue denim jacket", { part: "outer", type: "trucker", color: "lightblue", fabric: "denim" }],
  ["sheer black maxi skirt", { part: "bottom", type: "skirt", color: "black", fabric: "sheer", length: "maxi" }],
  ["floral midi dress", { part: "onePiece", type: "dress", color: "multi", pattern: "floral", length: "midi" }],
  ["camel coat", { part: "outer", type: "overcoat", color: "camel", length: "knee" }],
  ["tan tote", { part: "bag", type: "tote", color: "camel" }],
  ["jacket", { part: "outer" }],
])("%s", (name, details) => {
  expect(nameOf(details)).toBe(name);
});

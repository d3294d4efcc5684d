import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { anyHex } from "../testing/arbitrary";
import { nameColor } from "./names";
import { SWATCHES } from "./swatches";

describe("color names", () => {
  test.each([
    ["#0b0b0c", "black"],
    ["#2b2c36", "black"],
    ["#1b2138", "navy"],
    ["#4a4a50", "charcoal"],
    ["#b9bbcd", "white"],
    ["#efe4c6", "cream"],
    ["#f2d23c", "yellow"],
    ["#cdb99c", "beige"],
    ["#4c4d33", "olive"],
    ["#5b1f2a", "burgundy"],
    ["#fa3a30", "red"],
    ["#f0831e", "orange"],
    ["#1746b0", "cobalt"],
    ["#e9b7c0", "pale pink"],
    ["#5a2a86", "purple"],
    ["#14575c", "teal"],
  ])("%s is %s", (hex, name) => {
    expect(nameColor(hex).name).toBe(name);
  });

  test("denim is blue and neutral, however dark or faded", () => {
    for (const hex of ["#1d2233", "#46607f", "#5c6674", "#b4c0cc"]) {
      expect(nameColor(hex, "denim")).toMatchObject({ family: "blue", neutral: true });
    }
    expect(nameColor("#141416", "denim").name).toBe("black");
    expect(nameColor("#b3262d", "denim")).toMatchObject({ name: "red", neutral: false });
  });

  test("black leather stays black under a highlight", () => {
    expect(nameColor("#454548").name).toBe("charcoal");
    expect(nameColor("#454548", "leather").name).toBe("black");
  });

  test("a recommended color has the name that it would be given in a photo", () => {
    for (const [name, hex] of Object.entries(SWATCHES)) expect(nameColor(hex).name).toBe(name);
  });

  test("only a nearly colorless color is black, gray or white", () => {
    const property = fc.property(anyHex, (hex) => {
      const { family, chroma } = nameColor(hex);
      return !["black", "gray", "white"].includes(family) || chroma < 22;
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });

  test("refuses what is not a color", () => {
    expect(() => nameColor("#12")).toThrow("Not a color");
  });
});

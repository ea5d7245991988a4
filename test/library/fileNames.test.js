import * as fc from "fast-check";
import {
  createNameAllocator,
  sanitizeName,
} from "../../app/library/exporting/fileNames";

test.each([
  ["a/b", "a b"],
  ["..", "Folder"],
  ["CON", "CON_"],
  ["nul.txt", "nul txt"],
  ["🏠❤️", "Folder"],
  ["Tax: 2026?", "Tax 2026"],
  ["領収書", "領収書"],
])("the folder name %j becomes %j", (name, expected) => {
  expect(sanitizeName(name)).toBe(expected);
});

test("any folder name becomes a safe path segment", () => {
  const names = fc.oneof(
    fc.string(),
    fc.string({ unit: "binary", maxLength: 200, size: "max" }),
  );
  const property = fc.property(names, (name) => {
    const sanitized = sanitizeName(name);
    expect(sanitized).not.toMatch(/^$|^[ .]|[ .]$|[<>:"/\\|?*%#\p{Cc}]/u);
    expect(Buffer.byteLength(sanitized)).toBeLessThanOrEqual(180);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("allocated names are unique regardless of case", () => {
  const baseNames = fc.array(fc.constantFrom("a", "A", "a (2)", "a (3)", "b"));
  const property = fc.property(baseNames, (names) => {
    const allocateName = createNameAllocator(["b.jpg"]);
    const allocated = names.map((name) =>
      allocateName(name, ".jpg").toLowerCase(),
    );
    expect(new Set(["b.jpg", ...allocated]).size).toBe(names.length + 1);
  });
  fc.assert(property, { seed: 1 });
});

import { layOutText } from "../../app/library/recognition/layout";
import { createLine } from "../support/stubs";

test.each([0, 7, -12, 90, 180])(
  "an item and its price share a line at %d degrees",
  (degrees) => {
    const lines = [
      createLine("FURNACE FILTER", 0, 0, degrees),
      createLine("DUCT TAPE", 0, 24, degrees),
      createLine("18.99", 400, 2, degrees),
      createLine("4.73", 410, 23, degrees),
    ];
    expect(layOutText(lines).text).toBe("FURNACE FILTER 18.99\nDUCT TAPE 4.73");
  },
);

test("text without geometry is kept, without boxes", () => {
  expect(layOutText([{ words: [{ text: "NO" }, { text: "FRAME" }] }])).toEqual({
    text: "NO FRAME",
    wordBoxes: [],
  });
});

test("a photo without text has an empty result", () => {
  expect(layOutText([])).toEqual({ text: "", wordBoxes: [] });
});

import { searchPhotos } from "../../app/library/searching";
import { createTestLibrary, seedPhotos } from "../support/testLibrary";

test.each([
  [
    { ocrText: "HARBOR\n\nFURNACE FILTER\n16x25" },
    "furn",
    "image",
    "[FURNACE] FILTER 16x25",
  ],
  [
    { note: "paint for furnace room" },
    "furn",
    "note",
    "paint for [furnace] room",
  ],
  [
    { note: "one\ntwo\n", ocrText: "--\nGAS FURNACE" },
    "furn",
    "image",
    "GAS [FURNACE]",
  ],
  [
    { ocrText: "Große Gartenstraße 12" },
    "gartenstrasse",
    "image",
    "Große [Gartenstraße] 12",
  ],
  [
    { ocrText: "Cafe\u0301 ﬁlter" },
    "cafe filt",
    "image",
    "[Cafe\u0301] [ﬁlter]",
  ],
  [{ ocrText: "PART 40417-K-558" }, "40417k558", "image", "PART [40417-K-558]"],
  [{ ocrText: "SUMME 148,63 €" }, "148.63", "image", "SUMME [148,63] €"],
  [{ ocrText: "上海市浦东新区" }, "浦东", "image", "上海市[浦东]新区"],
  [
    { note: "The coach leaves for the aquarium" },
    "aqua",
    "note",
    "…for the [aquarium]",
  ],
])(
  "%j searched for %j shows %s text %j",
  async (photo, text, source, expectedText) => {
    const library = await createTestLibrary();
    await seedPhotos(library, [photo]);
    const [{ snippet }] = (await searchPhotos(library, { text })).photos;
    const markedText = snippet.spans
      .map((span) => (span.isMatch ? `[${span.text}]` : span.text))
      .join("");
    expect([snippet.source, markedText]).toEqual([source, expectedText]);
  },
);

/** Runs in the page. Lists clipped or overlapping text and undersized controls. */
export default function findLayoutProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const TOLERANCE = 2;
  const root = document.getElementById("root");
  const isExposed = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const listAncestors = (element) =>
    element === root
      ? [root]
      : [element, ...listAncestors(element.parentElement)];
  const isScrollable = (overflow) =>
    overflow === "auto" || overflow === "scroll";

  function listTextRectangles() {
    const rectangles = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { parentElement: element, data: text } = walker.currentNode;
      // Excerpts end in an ellipsis by design.
      const isExcerpt = listAncestors(element).some(
        (ancestor) => getComputedStyle(ancestor).textOverflow === "ellipsis",
      );
      if (text.trim() === "" || !isExposed(element) || isExcerpt) continue;
      for (const word of text.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(walker.currentNode, word.index);
        range.setEnd(walker.currentNode, word.index + word[0].length);
        rectangles.push(
          ...[...range.getClientRects()].map((box) => ({ element, text, box })),
        );
      }
    }
    return rectangles;
  }

  /** Content is reachable along an axis if a scrolling ancestor comes first. */
  function isClipped({ element, box }, overflowProperty, startEdge, endEdge) {
    for (const ancestor of listAncestors(element)) {
      const overflow = getComputedStyle(ancestor)[overflowProperty];
      if (isScrollable(overflow)) return false;
      const frame = ancestor.getBoundingClientRect();
      const isOutside =
        box[startEdge] < frame[startEdge] - TOLERANCE ||
        box[endEdge] > frame[endEdge] + TOLERANCE;
      if (overflow !== "visible" && isOutside) return true;
    }
    return false;
  }

  const getLayer = (element) =>
    listAncestors(element).find(
      (ancestor) =>
        isScrollable(getComputedStyle(ancestor).overflowY) ||
        ancestor.dataset.testid === "toast",
    );

  const isOverlapping = (left, right) =>
    Math.min(left.box.right, right.box.right) -
      Math.max(left.box.left, right.box.left) >
      TOLERANCE &&
    Math.min(left.box.bottom, right.box.bottom) -
      Math.max(left.box.top, right.box.top) >
      TOLERANCE &&
    getLayer(left.element) === getLayer(right.element);

  const texts = listTextRectangles();
  const controls = [
    ...root.querySelectorAll(
      "button, [role=radio], [role=checkbox], [role=switch]",
    ),
  ].filter(isExposed);
  return [
    ...texts
      .filter(
        (item) =>
          isClipped(item, "overflowX", "left", "right") ||
          isClipped(item, "overflowY", "top", "bottom"),
      )
      .map(({ text }) => `clipped: ${text}`),
    ...texts
      .filter((item, index) =>
        texts.slice(index + 1).some((other) => isOverlapping(item, other)),
      )
      .map(({ text }) => `overlapped: ${text}`),
    ...controls
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE,
      )
      .map(({ ariaLabel }) => `too small: ${ariaLabel}`),
  ];
}

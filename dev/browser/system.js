const backListeners = [];

// Capturing, because text inputs stop the event from bubbling.
addEventListener(
  "keydown",
  ({ key }) => key === "Escape" && backListeners.at(-1)?.(),
  true,
);

export function addBackListener(listener) {
  backListeners.push(listener);
  return () => void backListeners.splice(backListeners.indexOf(listener), 1);
}

export function openSettings() {
  alert(
    "Allow the camera in this site’s settings, then switch tabs and come back.",
  );
}

export function announceText(text) {
  document.getElementById("announcer").textContent = text;
}

export function focusView(element) {
  if (element.tabIndex < 0) element.tabIndex = -1;
  // The element may stay inert until the mutation observer has run.
  queueMicrotask(() => element.focus({ preventScroll: true }));
}

/** Phones exclude hidden views from focus; a browser needs `inert` for that. */
export function mirrorAriaHiddenToInert(container) {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations)
      target.inert = target.ariaHidden === "true";
  });
  observer.observe(container, {
    subtree: true,
    attributeFilter: ["aria-hidden"],
  });
}

/**
 * Scenarios that visit every screen and sheet, for screenshots and accessibility
 * tests. Each scene is `[name, enterScene(app)]` and starts where the last ended.
 */
import { readFileSync } from "node:fs";
import { ROOT_DIRECTORY } from "./node/paths";

export const DISPLAYS = {
  regular: { fontScale: 1, viewport: { width: 390, height: 844 } },
  "largest-text": { fontScale: 3.1, viewport: { width: 320, height: 640 } },
};

const LONG_FOLDER = { name: "Warranties and manuals for the old house" };

const pressButtons =
  (...names) =>
  (app) =>
    app.pressButtons(...names);

const dismissAndPress =
  (...names) =>
  async (app) => {
    await app.pressBack();
    await app.pressButtons(...names);
  };

function listImportFiles() {
  const buffer = readFileSync(`${ROOT_DIRECTORY}/assets/icon.png`);
  return [
    { name: "IMG-20220314-WA0003.png", buffer },
    { name: "IMG-20220314-WA0003 copy.png", buffer },
    { name: "school letter.png", buffer: buffer.subarray(0, 900) },
  ].map((file) => ({ ...file, mimeType: "image/png" }));
}

const EMPTY_SCENES = [
  ["home", async () => {}],
  ["inbox", pressButtons(/^Inbox/)],
  ["starred", pressButtons("Back", /^Starred/)],
  ["search", pressButtons("Back", /^Search/)],
  ["trash", pressButtons("Back", "Menu", "Trash")],
  ["manage-folders", pressButtons("Back", "Menu", "Manage Folders")],
  ["settings", pressButtons("Back", "Menu", "Settings")],
  [
    "camera-failed",
    async (app) => {
      await app.failNextCameraStart();
      await app.pressButtons("Back", "Open camera");
      await app.getButton("Try again").waitFor();
    },
  ],
  [
    "camera-denied",
    async (app) => {
      await app.denyCamera();
      await app.pressButtons("Close camera", "Open camera");
      await app.getButton("Open Settings").waitFor();
    },
  ],
  [
    "launch-error",
    async (app) => {
      const appUrl = app.page.url();
      await app.callAutomation("runSql", "PRAGMA user_version = 999");
      await app.page.goto(appUrl);
      await app.getButton("Try again").waitFor();
    },
  ],
];

const FULL_SCENES = [
  ["home", async () => {}],
  ["menu", pressButtons("Menu")],
  ["settings", pressButtons("Settings")],
  [
    "export-progress",
    async (app) => {
      await app.setDiskMode("hang");
      await app.pressButtons(/^Export everything/);
    },
  ],
  [
    "privacy",
    async (app) => {
      await app.pressButtons("Cancel");
      await app.setDiskMode("work");
      await app.pressButtons("Privacy");
    },
  ],
  ["manage-folders", pressButtons("Back", "Back", "Menu", "Manage Folders")],
  ["folder-options", pressButtons("Options for House")],
  ["folder-delete", pressButtons("Delete folder")],
  [
    "folder-form",
    async (app) => {
      await app.pressButtons("Cancel", "Add folder");
      await app.fillField("Folder name", "receipts");
      await app.pressButtons("Create folder");
    },
  ],
  ["starred", dismissAndPress("Discard", "Back", /^Starred/)],
  ["inbox", pressButtons("Back", /^Inbox/)],
  [
    "folder",
    async (app) => {
      await app.pressButtons("Back");
      await app.getByRole("heading", "Folders").scrollIntoViewIfNeeded();
      await app.openFolder("Receipts");
    },
  ],
  ["folder-menu", pressButtons("Folder menu")],
  ["selection", dismissAndPress("Select", "Select all")],
  ["move-sheet", pressButtons("Move")],
  [
    "search",
    async (app) => {
      await dismissAndPress("Cancel selection", "Back")(app);
      await app.openSearch("furn");
    },
  ],
  ["photo-detail", pressButtons(/^Photo, /)],
  ["photo-text", pressButtons("Show all text")],
  ["photo-menu", pressButtons("More")],
  ["note-sheet", pressButtons("Edit note")],
  ["rotate-sheet", pressButtons("Done", "More", "Rotate")],
  ["search-folders", dismissAndPress("Back", /^Folders filter/)],
  ["search-dates", pressButtons("Done", /^Date filter/)],
  [
    "search-typed-filter",
    async (app) => {
      await app.pressButtons("Done");
      await app.typeQuery("receipts filter");
    },
  ],
  ["search-no-matches", (app) => app.typeQuery("furnase")],
  [
    "import-destination",
    async (app) => {
      await app.pressButtons("Back");
      await app.pickFiles(listImportFiles());
    },
  ],
  [
    "import-progress",
    async (app) => {
      await app.setDiskMode("hang");
      await app.pressButtons("Import 3 photos");
    },
  ],
  [
    "import-summary",
    async (app) => {
      await app.setDiskMode("work");
      await app.getButton("Done").waitFor();
    },
  ],
  [
    "trash",
    pressButtons(
      "Open Inbox",
      "Select",
      "Select all",
      "Delete",
      "Back",
      "Menu",
      "Trash",
    ),
  ],
  [
    "trashed-photo",
    async (app) => {
      await app.toast.waitFor({ state: "hidden" });
      await app.pressButtons(/^Photo, /);
    },
  ],
  [
    "camera",
    async (app) => {
      await dismissAndPress("Back")(app);
      await app.openCamera();
    },
  ],
  ["file-sheet", pressButtons("Take photo")],
  ["file-sheet-new-folder", pressButtons("New folder")],
  [
    "camera-keep-filing",
    async (app) => {
      await app.getByRole("switch", "Keep filing here").tap();
      await app.getFolderOption("Receipts").tap();
      await app.toast.waitFor();
    },
  ],
  [
    "save-failure",
    async (app) => {
      await app.setDiskMode("fail");
      await app.pressButtons("Take photo");
      await app.getButton("Retry").waitFor();
    },
  ],
];

export const SCENARIOS = { empty: EMPTY_SCENES, full: FULL_SCENES };

/** Resolves once the app's DOM, animated styles included, stops changing. */
function waitUntilIdle(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const IDLE_MS = 250;
        let timer = setTimeout(resolve, IDLE_MS);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, IDLE_MS);
        }).observe(document.getElementById("root"), {
          subtree: true,
          childList: true,
          attributes: true,
        });
      }),
  );
}

/** Calls `visitScene(name)` at each scene of a scenario. */
export async function runScenario(app, scenarioName, display, visitScene) {
  await app.page.setViewportSize(display.viewport);
  if (scenarioName === "full") {
    await app.callAutomation("loadSampleLibrary");
    await app.callAutomation("addFolders", [LONG_FOLDER]);
  }
  await app.launchApp({ fontScale: display.fontScale });
  for (const [name, enterScene] of SCENARIOS[scenarioName]) {
    await enterScene(app);
    await waitUntilIdle(app.page);
    await visitScene(name);
  }
}

import { dragFinger, getCenter } from "../../dev/node/touch";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.launchApp({
    folders: ["Car", "House", "School"].map((name) => ({ name })),
  });
  await app.pressButtons("Menu", "Manage Folders");
});

async function expectHomeFolders(app, names) {
  await app.pressButtons("Back");
  await app.getButton("Open camera").waitFor();
  const listNamesByPosition = () =>
    app.getButton(/ folder, /).evaluateAll((tiles) =>
      tiles
        .map((tile) => ({
          name: tile.ariaLabel.split(" folder")[0],
          box: tile.getBoundingClientRect(),
        }))
        .sort(
          (left, right) => left.box.y - right.box.y || left.box.x - right.box.x,
        )
        .map(({ name }) => name),
    );
  await expect.poll(listNamesByPosition).toEqual(names);
}

test("dragging a handle reorders the folders", async ({ app, page }) => {
  const locateHandle = (name) =>
    getCenter(page.getByTestId(`drag-handle-${name}`));
  const firstPosition = await locateHandle("Car");
  const aboveInbox = { ...firstPosition, y: 70 };
  // Retried, because the list ignores touches for 100 ms after its first layout.
  await expect(async () => {
    await dragFinger(page, await locateHandle("School"), aboveInbox, 200);
    expect((await locateHandle("School")).y).toBeCloseTo(firstPosition.y, -1);
  }).toPass({ timeout: 15_000 });
  await expectHomeFolders(app, ["School", "Car", "House"]);
});

test("Move down reorders without a gesture", async ({ app }) => {
  await app.pressButtons("Options for Car", "Move down");
  await expectHomeFolders(app, ["House", "Car", "School"]);
});

test("a hidden folder leaves Home", async ({ app }) => {
  await app.getByRole("switch", "Hide House").tap();
  await expectHomeFolders(app, ["Car", "School"]);
});

test("a folder's name, icon and color can be changed", async ({ app }) => {
  await app.openFolder("Car");
  await app.fillField("Folder name", "Bikes");
  await app.getByRole("radio", "Bicycle").tap();
  await app.getByRole("radio", "Teal").tap();
  await app.pressButtons("Save");
  await app.getButton("Bikes, 0 photos").waitFor();
  expect(
    await app.callAutomation(
      "runSql",
      "SELECT icon, color FROM folders WHERE name = 'Bikes'",
    ),
  ).toEqual([{ icon: "bicycle", color: "#4fd8c8" }]);
});

test("a typed name is not dropped without a question", async ({ app }) => {
  await app.pressButtons("Add folder");
  await app.fillField("Folder name", "Garden");
  await app.pressBack();
  await app.pressButtons("Keep editing", "Create folder");
  await expectHomeFolders(app, ["Car", "House", "School", "Garden"]);
});

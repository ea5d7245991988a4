import axe from "axe-core";
import { DISPLAYS, runScenario, SCENARIOS } from "../../dev/scenes";
import findLayoutProblems from "./support/findLayoutProblems";
import { expect, test } from "./support/fixtures";

async function findAxeViolations() {
  const { violations } = await window.axe.run("#root", {
    resultTypes: ["violations"],
  });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const scenarioName of Object.keys(SCENARIOS)) {
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    test(`every scene of the ${scenarioName} library is accessible (${displayName})`, async ({
      app,
      page,
    }) => {
      test.slow();
      await page.addInitScript(axe.source);
      await runScenario(app, scenarioName, display, async (sceneName) => {
        expect
          .soft(await page.evaluate(findAxeViolations), sceneName)
          .toEqual([]);
        expect
          .soft(await page.evaluate(findLayoutProblems), sceneName)
          .toEqual([]);
      });
    });
  }
}

test("a sheet holds focus and gives it back", async ({ app, page }) => {
  await app.launchApp();
  await app.pressButtons("Menu");
  await expect(app.getByRole("heading", "Menu")).toBeFocused();
  for (let count = 0; count < 10; count++) {
    await page.keyboard.press("Tab");
    await expect(app.root.locator(':focus:not([role="dialog"] *)')).toHaveCount(
      0,
    );
  }
  await app.pressBack();
  await expect(app.getButton("Menu")).toBeFocused();
});

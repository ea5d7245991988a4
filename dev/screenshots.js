import { test } from "../test/browser/support/fixtures";
import { ROOT_DIRECTORY } from "./node/paths";
import { DISPLAYS, runScenario, SCENARIOS } from "./scenes";

for (const scenarioName of Object.keys(SCENARIOS)) {
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    const directory = `screenshots/${displayName}/${scenarioName}`;
    test(`writes ${directory}`, ({ app, page }) =>
      runScenario(app, scenarioName, display, (name) =>
        page.screenshot({ path: `${ROOT_DIRECTORY}/${directory}/${name}.png` }),
      ));
  }
}

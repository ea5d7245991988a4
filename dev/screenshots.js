import { test } from "../test/browser/support/fixtures";
import { ROOT_DIRECTORY } from "./node/paths";
import { DISPLAYS, runTour, TOURS } from "./scenes";

for (const tourName of Object.keys(TOURS)) {
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    const directory = `screenshots/${displayName}/${tourName}`;
    test(`writes ${directory}`, ({ app, page }) =>
      runTour(app, tourName, display, (name) =>
        page.screenshot({ path: `${ROOT_DIRECTORY}/${directory}/${name}.png` }),
      ));
  }
}

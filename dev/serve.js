import { copyVendorFiles, runExpo } from "./node/expo";
import { DEV_DIRECTORY } from "./node/paths";

copyVendorFiles();
runExpo(
  DEV_DIRECTORY,
  ["start", "--localhost", ...process.argv.slice(2)],
  "inherit",
);

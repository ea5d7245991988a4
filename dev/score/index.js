import { runCommand } from "../node/runCommand";
import { scoreCases } from "./cases";
import { scoreImport } from "./import";
import { scorePhotos } from "./photos";

runCommand(
  { cases: scoreCases, photos: scorePhotos, import: scoreImport },
  "npm run -s score -- cases FILE | photos DIR | import DIR",
  { requiresPath: true },
);

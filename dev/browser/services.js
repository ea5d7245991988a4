import { PORTABLE_SERVICES } from "../../app/services";
import { requestPicture } from "./camera";
import { openConnection } from "./connection";
import { exportTarget, photoLibrary, shareFiles } from "./downloads";
import * as files from "./files";
import * as picker from "./picker";
import { recognize } from "./recognition";
import * as system from "./system";

export const SERVICES = {
  ...PORTABLE_SERVICES,
  files,
  openConnection,
  recognize,
  requestPicture,
  picker,
  exportTarget,
  photoLibrary,
  shareFiles,
  system,
};

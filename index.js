import { registerRootComponent } from "expo";
import { useWindowDimensions } from "react-native";
import App from "./app/App";
import { requestPicture } from "./app/device/camera";
import { openConnection } from "./app/device/connection";
import * as exportTarget from "./app/device/exportTarget";
import * as files from "./app/device/files";
import * as photoLibrary from "./app/device/photoLibrary";
import * as picker from "./app/device/picker";
import { recognize } from "./app/device/recognition";
import { shareFiles } from "./app/device/sharing";
import * as system from "./app/device/system";
import { PORTABLE_SERVICES } from "./app/services";

const SERVICES = {
  ...PORTABLE_SERVICES,
  exportTarget,
  files,
  openConnection,
  photoLibrary,
  picker,
  recognize,
  requestPicture,
  shareFiles,
  system,
};

function PhoneApp() {
  const { fontScale } = useWindowDimensions();
  return <App services={SERVICES} fontScale={fontScale} />;
}

registerRootComponent(PhoneApp);

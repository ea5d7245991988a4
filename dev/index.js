import "@expo/metro-runtime";
import { createElement } from "react";
import { createRoot } from "react-dom/client";
import { installCameraSource } from "./browser/cameraSource";
import { startFileServer } from "./browser/files";
import { SERVICES } from "./browser/services";
import { mirrorAriaHiddenToInert } from "./browser/system";
import DevShell from "./shell/DevShell";
import { openAutomation } from "./shell/automation";

async function startPage() {
  await startFileServer();
  const parameters = new URLSearchParams(location.search);
  const container = document.getElementById("root");

  // These two modes own the database, so the app is not mounted beside them.
  if (parameters.has("automation")) {
    window.automation = await openAutomation();
  } else if (parameters.has("samples")) {
    container.textContent = "Drawing the sample library…";
    await (await openAutomation()).loadSampleLibrary({ isRecognized: false });
    location.replace("/");
  } else {
    installCameraSource();
    mirrorAriaHiddenToInert(container);
    const initialFontScale = Number(parameters.get("fontScale") ?? 1);
    createRoot(container).render(
      createElement(DevShell, { services: SERVICES, initialFontScale }),
    );
  }
}

startPage();

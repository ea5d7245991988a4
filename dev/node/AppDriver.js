import { openAutomationPage } from "./browser";

/** A page object that operates the app through its accessible names. */
export default class AppDriver {
  constructor(page) {
    this.page = page;
    this.root = page.locator("#root");
    this.sheet = page.getByRole("dialog");
    this.toast = page.getByTestId("toast");
    this.photoTiles = this.getButton(/^Photo, /);
  }

  getByRole(role, name) {
    return this.root.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole("button", name);
  }

  getText(text) {
    return this.root.getByText(text, { exact: true }).filter({ visible: true });
  }

  getFolderOption(folderName, role = "radio") {
    return this.getByRole(role, new RegExp(`^${folderName} folder, `));
  }

  async pressButtons(...names) {
    for (const name of names) await this.getButton(name).first().tap();
  }

  /** Calls `window.automation[methodName]`, on the page without the app. */
  async callAutomation(methodName, ...parameters) {
    if (!this.page.url().endsWith("?automation"))
      await openAutomationPage(this.page);
    return this.page.evaluate(
      ([name, values]) => window.automation[name](...values),
      [methodName, parameters],
    );
  }

  /** Adds `folders` and `pictures` to the stored library, then opens Home. */
  async launchApp({ folders, pictures, fontScale = 1 } = {}) {
    if (folders) await this.callAutomation("addFolders", folders);
    if (pictures) await this.callAutomation("addPictures", pictures);
    await this.page.goto(`/?fontScale=${fontScale}`);
    await this.getButton(/^Inbox, /).waitFor();
  }

  async openCamera() {
    await this.pressButtons("Open camera");
    await this.getButton("Take photo").tap({ trial: true });
  }

  async openFolder(folderName) {
    await this.pressButtons(new RegExp(`^${folderName}( folder)?, `));
  }

  async typeQuery(text) {
    await this.getByRole("searchbox", "Search").fill(text);
  }

  async openSearch(text) {
    await this.pressButtons(/^Search/);
    await this.typeQuery(text);
  }

  async fillField(label, text) {
    await this.getByRole("textbox", label).fill(text);
  }

  async pressBack() {
    await this.page.keyboard.press("Escape");
  }

  async pickFiles(files) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.pressButtons("Menu", "Import");
    await (await chooser).setFiles(files);
  }

  /** Makes file writes "fail" as on a full disk, "hang", or "work" again. */
  async setDiskMode(mode) {
    await this.page.evaluate((diskMode) => {
      const { prototype } = FileSystemFileHandle;
      window.disk ??= {
        createWritable: prototype.createWritable,
        blockedWrites: [],
      };
      window.disk.blockedWrites
        .splice(0)
        .forEach((resumeWrite) => resumeWrite());
      navigator.storage.estimate = async () => ({
        usage: 0,
        quota: diskMode === "fail" ? 0 : 1e10,
      });
      prototype.createWritable = async function createWritable() {
        if (diskMode === "fail")
          throw new DOMException("Quota exceeded", "QuotaExceededError");
        if (diskMode === "hang")
          await new Promise((resolve) =>
            window.disk.blockedWrites.push(resolve),
          );
        return window.disk.createWritable.call(this);
      };
    }, mode);
  }

  /** Makes the next attempt to open the camera fail. */
  async failNextCameraStart() {
    await this.page.context().grantPermissions(["camera"]);
    await this.page.evaluate(() => {
      const { getUserMedia } = navigator.mediaDevices;
      navigator.mediaDevices.getUserMedia = async () => {
        navigator.mediaDevices.getUserMedia = getUserMedia;
        throw new DOMException("Device in use", "NotReadableError");
      };
    });
  }

  /** Granting one permission makes Chromium deny all the others. */
  async denyCamera() {
    await this.page.context().clearPermissions();
    await this.page.context().grantPermissions(["midi"]);
  }

  async setForeground(isForeground) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, "visibilityState", {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      isForeground ? "visible" : "hidden",
    );
  }
}

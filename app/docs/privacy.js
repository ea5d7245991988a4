export const PRIVACY_SECTIONS = [
  {
    title: "Your photos stay on this phone",
    text: "Tansu has no account, no ads and no server. Your photos, your notes and the text in them are read and stored here. A copy leaves only when you share it, export it or save it to your photo library.",
  },
  {
    title: "Export is how to keep a copy",
    text: "Your library is left out of iCloud and Google backups. If you lose this phone or remove Tansu, it is gone, so use Export everything now and then. A direct transfer from one Android phone to another is allowed.",
  },
  {
    title: "Reading text",
    text: "Text is read on this phone by Google’s ML Kit, which never sends a picture or its text. On iPhone, ML Kit itself reports usage and performance figures to Google, with details of the device and the app, and has no switch for this. On Android, Tansu has no internet access, so it can send nothing.",
  },
  {
    title: "Usage statistics",
    text: "This version collects and sends no statistics of its own, whichever way the switch is set.",
  },
  {
    title: "Location",
    text: "Tansu never asks where you are. If a photo you import has a location, it is kept in your library and left out of every copy.",
  },
];

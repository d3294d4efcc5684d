// An Expo config plugin. Mods run in reverse order, so list it before expo-notifications in app.json.
const { CodeGenerator, withAppDelegate, withEntitlementsPlist } = require("expo/config-plugins");

const NO_BACKUP = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** expo-notifications always asks for push, but reminders are local. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

/** Saved photos are in the documents folder, which iOS would copy to iCloud. expo-file-system cannot prevent that. */
const withoutPhotoBackup = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "no-photo-backup",
      src: mod.modResults.contents,
      newSrc: NO_BACKUP,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

module.exports = (config) => withoutPhotoBackup(withoutPush(config));

import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The flag covers all that the folder holds, the database in Documents/SQLite included.
// Some file operations clear it, so it is set at every launch.
const EXCLUDE_DOCUMENTS = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude Documents from backup: %@", error.localizedDescription)
    }`;

/** Keeps the app's documents out of iCloud and computer backups, before any JavaScript can write one. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    // This throws if Expo's template loses the anchor, so the exclusion cannot go missing unnoticed.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withBackupExclusion;

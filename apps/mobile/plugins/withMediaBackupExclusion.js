const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// "media" is the parent of the directories in services/meditate/mediaStorage.ts.
const EXCLUDE_MEDIA = `    var mediaDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("media", isDirectory: true)
    var mediaResourceValues = URLResourceValues()
    mediaResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: mediaDirectory, withIntermediateDirectories: true)
    try? mediaDirectory.setResourceValues(mediaResourceValues)`;

/**
 * Keeps downloads out of iOS backups, as Apple requires for content that can be downloaded
 * again. expo-file-system cannot set the attribute, and the system purges its cache directory.
 */
module.exports = function withMediaBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "stillmere-media-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_MEDIA,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};

const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')

const SWIFT_STATEMENTS = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(resourceValues)`

/**
 * Keeps SQLite and the unsent photos out of iOS backups; no Expo module can set this flag.
 * Prebuild fails if the template no longer has the anchor line.
 */
module.exports = function excludeDocumentsFromBackup(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-documents-from-backup',
      src: appDelegateConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents
    return appDelegateConfig
  })
}

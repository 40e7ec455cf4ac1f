const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android's push library would otherwise register the phone at first launch, before anyone has opted in. */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    for (const name of ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled']) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return project;
  });

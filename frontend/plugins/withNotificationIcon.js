const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Notifee has no config plugin. This one adds `icon`, 96 px wide, as the drawable that its notifications name. */
function withNotificationIcon(appConfig, { icon }) {
  async function copyIcon(config) {
    const { projectRoot, platformProjectRoot } = config.modRequest;
    await cp(path.resolve(projectRoot, icon), path.join(platformProjectRoot, DRAWABLE_PATH));
    return config;
  }
  return withDangerousMod(appConfig, ['android', copyIcon]);
}

module.exports = { withNotificationIcon };

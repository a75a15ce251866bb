const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** Android draws only the outline of a notification's icon, so the launcher's would be a disc. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { projectRoot } = project.modRequest;
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(
        path.join(projectRoot, 'assets/notification.png'),
        path.join(resources, 'drawable-xxxhdpi/notification.png'),
      );
      return project;
    },
  ]);

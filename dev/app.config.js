const { version } = require('../package.json');

module.exports = {
  name: 'Twopurse',
  slug: 'twopurse-dev',
  scheme: 'twopurse',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
};

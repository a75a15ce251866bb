// As CommonJS, a name that the stub lacks is undefined, as under Metro, and no error to esbuild.
module.exports = require('expo-widgets/bundle/react-stub');

const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROVIDER = 'app.twopurse.widgets.PrivateWidgetImages';
const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const ADDRESS = { 'android:authorities': '${applicationId}.rnwidget.imageprovider' };

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

/** react-native-android-widget lets any app read a widget's picture, and ours show spending. */
module.exports = (config) =>
  withAndroidManifest(config, async (file) => {
    const sources = path.join(file.modRequest.platformProjectRoot, 'app/src/main/java');
    if (!file.modRequest.introspect) {
      await cp(
        path.join(__dirname, 'PrivateWidgetImages.java'),
        `${path.join(sources, ...PROVIDER.split('.'))}.java`,
      );
    }

    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(file.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(file.modResults);
    const providers = (application.provider ??= []);
    if (providers.some(({ $ }) => $['android:name'] === PROVIDER)) return file;
    providers.push(
      named(LIBRARY_PROVIDER, { ...ADDRESS, 'tools:node': 'remove' }),
      named(PROVIDER, { ...ADDRESS, 'android:exported': 'true' }),
    );
    // Without this, Android 11 and later hide which app is the home screen.
    manifest.queries[0].intent.push({
      action: [named('android.intent.action.MAIN')],
      category: [named('android.intent.category.HOME')],
    });
    return file;
  });

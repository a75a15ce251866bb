const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const FRESH_LINKS = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE}    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(componentName)
    }
    if (intent.action == "expo.modules.quickactions.SHORTCUT") {
      @Suppress("DEPRECATION")
      val quickAction = intent.extras?.get("shortcut_data") as? android.os.BaseBundle
      val link = android.net.Uri.parse("twopurse://" + quickAction?.getString("id").orEmpty())
      intent = android.content.Intent(android.content.Intent.ACTION_VIEW, link).setComponent(componentName)
    }
`;

/**
 * Android hands an activity its first intent again when it is restored or reopened from recents,
 * which would follow an add link twice. A new link that revives the process must replace it too.
 * A quick action becomes a link, as expo-quick-actions loses one that opens a running process.
 */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (contents.includes(FRESH_LINKS)) return activity;
    if (!contents.includes(ON_CREATE) || contents.includes('onNewIntent')) {
      throw new Error('MainActivity has changed shape: update plugins/withFreshLinks.js.');
    }
    activity.modResults.contents = contents.replace(ON_CREATE, FRESH_LINKS);
    return activity;
  });

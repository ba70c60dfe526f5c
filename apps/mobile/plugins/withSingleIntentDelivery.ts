import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

/** Android passes a task's original intent again when it recreates the activity or starts it from Recents. */
const CLEAR_REDELIVERED_URI_SOURCE = `\
    val isLaunchedFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isLaunchedFromHistory || savedInstanceState != null) intent.setData(null)`;

/** React Native drops the `url` event of an intent that arrives before JavaScript has loaded. */
const STORE_NEW_INTENT_SOURCE = `\
  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`;

const INSERTIONS = [
  {
    tag: 'glosa-clear-redelivered-uri',
    anchor: /override fun onCreate\(/,
    newSrc: CLEAR_REDELIVERED_URI_SOURCE,
  },
  { tag: 'glosa-store-new-intent', anchor: /^class MainActivity/, newSrc: STORE_NEW_INTENT_SOURCE },
];

/** Makes `Linking.getInitialURL` return an "Open with Glosa" URI only if the app has not received it before. */
const withSingleIntentDelivery: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const mainActivity = modConfig.modResults;
    for (const insertion of INSERTIONS) {
      mainActivity.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: mainActivity.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });

export default withSingleIntentDelivery;

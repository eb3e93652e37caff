import { AndroidConfig, withAndroidManifest, withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

const PROVIDER_CLASS_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const AUTHORITY_SUFFIX = '.rnwidget.imageprovider';
const ANCHOR_STATEMENT = 'super.onCreate()';

/** A grant ends at a reboot, after which Android starts the app's process to draw the widget. */
const GRANT_STATEMENTS = `
    val homeIntent = android.content.Intent(android.content.Intent.ACTION_MAIN).addCategory(android.content.Intent.CATEGORY_HOME)
    packageManager.resolveActivity(homeIntent, android.content.pm.PackageManager.MATCH_DEFAULT_ONLY)?.let { launcher ->
      grantUriPermission(
        launcher.activityInfo.packageName,
        android.net.Uri.parse("content://" + packageName + "${AUTHORITY_SUFFIX}/"),
        android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION,
      )
    }`;

const withPrivateProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const androidManifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application: AndroidConfig.Manifest.ManifestApplication & { provider?: { $: Record<string, string> }[] } =
      AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
    if (application.provider?.some(({ $ }) => $['android:name'] === PROVIDER_CLASS_NAME)) return manifestConfig;

    (application.provider ??= []).push({
      $: {
        'android:name': PROVIDER_CLASS_NAME,
        'android:authorities': `\${applicationId}${AUTHORITY_SUFFIX}`,
        'android:exported': 'false',
        'android:grantUriPermissions': 'true',
        'tools:replace': 'android:exported',
      },
    });
    // From Android 11 the launcher is visible only to an app that declares this query.
    const homeIntent = {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
    };
    (androidManifest.manifest.queries ??= []).push({ intent: [homeIntent] });
    return manifestConfig;
  });

const withLauncherGrant: ConfigPlugin = (config) =>
  withMainApplication(config, (applicationConfig) => {
    const { contents, path } = applicationConfig.modResults;
    if (!contents.includes(ANCHOR_STATEMENT)) throw new Error(`path=${path} does not contain ${ANCHOR_STATEMENT}`);
    if (!contents.includes(GRANT_STATEMENTS)) {
      applicationConfig.modResults.contents = contents.replace(ANCHOR_STATEMENT, ANCHOR_STATEMENT + GRANT_STATEMENTS);
    }
    return applicationConfig;
  });

/**
 * react-native-android-widget exports the provider of a widget's picture, so any app could read the task titles.
 * This lets only the default launcher read it.
 */
const withPrivateWidgetImages: ConfigPlugin = (config) => withLauncherGrant(withPrivateProvider(config));

export default withPrivateWidgetImages;

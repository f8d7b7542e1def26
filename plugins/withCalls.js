const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const IOS_BACKGROUND_MODES = ['audio', 'voip'];

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_PHONE_CALL',
  'MANAGE_OWN_CALLS',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const CONNECTION_SERVICE = {
  $: {
    'android:name': 'io.wazo.callkeep.VoiceConnectionService',
    'android:exported': 'true',
    'android:permission': 'android.permission.BIND_TELECOM_CONNECTION_SERVICE',
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'android.telecom.ConnectionService' } }] }],
};

const FOREGROUND_SERVICE = {
  $: {
    'android:name': 'app.porchline.calls.CallForegroundService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'phoneCall|microphone',
  },
};

const CALL_ACTIVITY = {
  $: {
    'android:name': 'app.porchline.calls.IncomingCallActivity',
    'android:exported': 'false',
    // Its own task keeps the rest of the app behind the lock screen.
    'android:taskAffinity': '${applicationId}.calls',
    'android:launchMode': 'singleInstance',
    'android:excludeFromRecents': 'true',
    'android:showWhenLocked': 'true',
    'android:turnScreenOn': 'true',
    'android:screenOrientation': 'portrait',
    'android:theme': '@style/CallTheme',
  },
};

const END_CALL_RECEIVER = {
  $: { 'android:name': 'app.porchline.calls.EndCallReceiver', 'android:exported': 'false' },
};

/** Replaces components of the same name, because prebuild can run on its own earlier output. */
function mergeComponents(existingComponents = [], components) {
  const names = components.map((component) => component.$['android:name']);
  const otherComponents = existingComponents.filter(({ $ }) => !names.includes($['android:name']));
  return [...otherComponents, ...components];
}

function withCallComponents(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = mergeComponents(application.service, [
      CONNECTION_SERVICE,
      FOREGROUND_SERVICE,
    ]);
    application.activity = mergeComponents(application.activity, [CALL_ACTIVITY]);
    application.receiver = mergeComponents(application.receiver, [END_CALL_RECEIVER]);
    return modConfig;
  });
}

function withCallBackgroundModes(config) {
  return withInfoPlist(config, (modConfig) => {
    const modes = [...(modConfig.modResults.UIBackgroundModes ?? []), ...IOS_BACKGROUND_MODES];
    modConfig.modResults.UIBackgroundModes = [...new Set(modes)];
    return modConfig;
  });
}

/** Declares what react-native-callkeep and modules/porchline-calls need from each platform. */
module.exports = function withCalls(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(
    config,
    ANDROID_PERMISSIONS,
  );
  return withCallBackgroundModes(withCallComponents(configWithPermissions));
};

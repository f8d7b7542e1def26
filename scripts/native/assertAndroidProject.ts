import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Attributes = Record<string, string | undefined>;

const LOCAL_PACKAGE = 'app.porchline.calls';
const LOCAL_SOURCE_DIRECTORY = 'modules/porchline-calls/android/src/main/java';

const REQUIRED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_PHONE_CALL',
  'MANAGE_OWN_CALLS',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'USE_FULL_SCREEN_INTENT',
  'WAKE_LOCK',
];
const REMOVED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CALL_PHONE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_PHONE_NUMBERS',
];

const EXPECTED_COMPONENTS: Record<string, Attributes> = {
  '.MainActivity': { showWhenLocked: undefined, turnScreenOn: undefined },
  'io.wazo.callkeep.VoiceConnectionService': {
    exported: 'true',
    permission: 'android.permission.BIND_TELECOM_CONNECTION_SERVICE',
  },
  [`${LOCAL_PACKAGE}.CallForegroundService`]: {
    exported: 'false',
    foregroundServiceType: 'phoneCall|microphone',
  },
  [`${LOCAL_PACKAGE}.EndCallReceiver`]: { exported: 'false' },
  [`${LOCAL_PACKAGE}.IncomingCallActivity`]: {
    exported: 'false',
    showWhenLocked: 'true',
    turnScreenOn: 'true',
    taskAffinity: '${applicationId}.calls',
  },
};

function assertPermissions({ manifest }: Manifest): void {
  function getPermissionStatus(name: string): string {
    const permission = manifest['uses-permission']?.find(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    );
    return permission ? (permission.$['tools:node'] ?? 'declare') : 'omit';
  }
  for (const name of REQUIRED_PERMISSIONS) {
    assert.equal(getPermissionStatus(name), 'declare', `the manifest must declare ${name}`);
  }
  for (const name of REMOVED_PERMISSIONS) {
    assert.equal(getPermissionStatus(name), 'remove', `the manifest must remove ${name}`);
  }
}

function assertComponents(manifest: Manifest, projectDirectory: string): void {
  const {
    activity = [],
    service = [],
    receiver = [],
  } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const components: Attributes[] = [...activity, ...service, ...receiver].map(({ $ }) => $);

  for (const [name, expectedAttributes] of Object.entries(EXPECTED_COMPONENTS)) {
    const component = components.find((attributes) => attributes['android:name'] === name);
    assert.ok(component, `the manifest must declare ${name}`);
    for (const [attribute, expected] of Object.entries(expectedAttributes)) {
      assert.equal(
        component[`android:${attribute}`],
        expected,
        `${attribute} of ${name} must be ${expected}`,
      );
    }
    if (name.startsWith(LOCAL_PACKAGE)) {
      const sourcePath = path.join(LOCAL_SOURCE_DIRECTORY, `${name.replaceAll('.', '/')}.kt`);
      assert.ok(existsSync(path.join(projectDirectory, sourcePath)), `${sourcePath} is missing`);
    }
  }
}

export async function assertAndroidProject(projectDirectory: string): Promise<void> {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  assertPermissions(manifest);
  assertComponents(manifest, projectDirectory);
  assert.match(readFileSync(manifestPath, 'utf8'), /"android\.telecom\.ConnectionService"/);

  const properties = readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8');
  assert.match(properties, /^android\.minSdkVersion=26$/m);
}

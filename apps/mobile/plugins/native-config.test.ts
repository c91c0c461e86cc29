import { execFileSync } from 'node:child_process';
import path from 'node:path';

let infoPlist;
let entitlements;
let manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  ({ manifest } = android.manifest);
});

/** `directive` is a `tools:node` value, or undefined for the elements that are kept. */
function getElementNames(elements, directive) {
  return elements
    .filter(({ $ }) => $['tools:node'] === directive)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

function getBackgroundComponents() {
  const [{ service, receiver, provider = [] }] = manifest.application;
  return [...service, ...receiver, ...provider];
}

describe('Info.plist', () => {
  test('asks only for the allowed permissions', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryAddUsageDescription']);
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('comes with no entitlement', () => {
    expect(entitlements).toEqual({});
  });

  test('declares the Bonjour type of multiplayer games', () => {
    expect(infoPlist.NSBonjourServices).toEqual(['_orbitling._tcp']);
  });

  test('allows landscape on iPad only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).not.toContain('UIInterfaceOrientationLandscapeLeft');
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});

describe('AndroidManifest.xml', () => {
  test('declares only the allowed permissions', () => {
    expect(getElementNames(manifest['uses-permission'])).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("removes the libraries' unused permissions", () => {
    expect(getElementNames(manifest['uses-permission'], 'remove')).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('declares no background component', () => {
    expect(getElementNames(getBackgroundComponents())).toEqual([]);
  });

  test("removes the components that upload the barcode scanner's metrics", () => {
    expect(getElementNames(getBackgroundComponents(), 'remove')).toEqual([
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test('turns off backup and device transfer', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const SERVICE_NAMES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAMES = [`${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`];

type ManifestComponent = { $: { 'android:name': string } };

function addRemovalDirectives(names: string[], components: ManifestComponent[] = []): ManifestComponent[] {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/** ML Kit, the barcode scanner of expo-camera on Android, uploads usage metrics through these components. */
const withoutMetricsUpload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    application.service = addRemovalDirectives(SERVICE_NAMES, application.service);
    application.receiver = addRemovalDirectives(RECEIVER_NAMES, application.receiver);
    return modConfig;
  });

export default withoutMetricsUpload;

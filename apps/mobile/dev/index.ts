import { CommonActions } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { navigationRef } from '../src/bootstrap/navigation-ref';
import { updateSettings } from '../src/features/settings/settings.service';
import { RecordStore } from '../src/platform/records/record.store';
import { createLocalStorage } from './browser/local-storage';
import { loadCanvasKit } from './browser/load-canvaskit';
import { consumeLaunchParameters } from './browser/launch-parameters';
import { applyNativeIconLayout } from './browser/native-layout';
import { DevRoot } from './DevRoot';
import { seedScenario } from './scenarios/scenarios';
import { createFakeServices } from './services.fake';

// As on a phone, a tab that is not selected leaves the view hierarchy.
enableScreens();
applyNativeIconLayout();

const launch = consumeLaunchParameters();
const storage = createLocalStorage(launch.device);
const services = createFakeServices({ storage, startTime: launch.date, seed: launch.seed, options: launch.options });

if (launch.scenario) seedScenario(launch.scenario, storage, services.clock.getNow());
if (launch.textSize) updateSettings(new RecordStore(storage), { textSize: launch.textSize });

const removeReadyListener = navigationRef.addListener('ready', () => {
  removeReadyListener();
  if (launch.route) navigationRef.dispatch(CommonActions.navigate(launch.route, launch.params));
});

// Skia reads globalThis.CanvasKit when its module is evaluated, which happens when the first scene opens.
void loadCanvasKit().then(() => registerRootComponent(() => createElement(DevRoot, { services, launch })));

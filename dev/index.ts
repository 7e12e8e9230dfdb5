import '@expo/metro-runtime';

import { LogBox, Platform } from 'react-native';

import { createAppStores, registerApp } from '@/register-app';

import { createBrowserStorage } from './browser-storage';
import { injectRenderFault, injectStorageFaults, readFaults } from './faults';
import { createFileStorage } from './file-storage';

// The bottom sheet passes dependency arrays to Reanimated, which warns about them on a phone.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const storage = Platform.OS === 'web' ? createBrowserStorage() : createFileStorage();
const faults = readFaults(storage);
const stores = createAppStores(injectStorageFaults(storage, faults));

registerApp(injectRenderFault(stores, faults));

import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { createAppStores, registerApp } from '@/register-app';

import { createBrowserStorage } from './browser-storage';
import { injectRenderFault, injectStorageFaults, readFaults } from './faults';
import { createFileStorage } from './file-storage';

const storage = Platform.OS === 'web' ? createBrowserStorage() : createFileStorage();
const faults = readFaults(storage);
const stores = createAppStores(injectStorageFaults(storage, faults));

registerApp(injectRenderFault(stores, faults));

import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';

import { createBrowserStorage } from './browser-storage';
import { createFileStorage } from './file-storage';

registerApp({ storage: Platform.OS === 'web' ? createBrowserStorage() : createFileStorage() });

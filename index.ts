import '@expo/metro-runtime';

import { createAppStores, registerApp } from '@/register-app';
import { createMmkvStorage } from '@/storage/mmkv-storage';

registerApp(createAppStores(createMmkvStorage()));

import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import { createMmkvStorage } from '@/storage/mmkv-storage';

registerApp({ storage: createMmkvStorage() });

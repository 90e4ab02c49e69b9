import type { ExpoConfig } from 'expo/config';
import manifest from '../package.json';

const config: ExpoConfig = {
  name: 'Wedding Event Guide',
  slug: 'wedding-event-guide',
  version: manifest.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: ['expo-font', 'expo-localization', 'expo-notifications', 'expo-secure-store'],
};

export default config;

import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Glosa',
  slug: 'glosa',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;

import { registerRootComponent } from 'expo';
import { createPhoneDependencies } from './src/adapters/createPhoneDependencies';
import { createApp } from './src/createApp';

registerRootComponent(createApp(createPhoneDependencies()));

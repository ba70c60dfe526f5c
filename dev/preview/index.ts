import { createApp } from '@glosa/mobile/src/createApp';
import { registerRootComponent } from 'expo';
import { createBrowserDependencies } from './adapters/createBrowserDependencies';
import { addBrowserStyles } from './browserStyles';
import { needsPhoneFrame, showPhoneFrame } from './phoneFrame';

async function startPreview(): Promise<void> {
  addBrowserStyles();
  registerRootComponent(createApp(await createBrowserDependencies()));
}

if (needsPhoneFrame()) showPhoneFrame();
else void startPreview();

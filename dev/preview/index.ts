import { createApp } from '@glosa/mobile/src/createApp';
import { registerRootComponent } from 'expo';
import { createBrowserDependencies } from './adapters/createBrowserDependencies';
import { needsPhoneFrame, showPhoneFrame } from './phoneFrame';

async function startPreview(): Promise<void> {
  // A mouse drag would otherwise select the page's text, and a swipe would navigate the browser's history.
  Object.assign(document.documentElement.style, { userSelect: 'none', overscrollBehavior: 'none' });
  registerRootComponent(createApp(await createBrowserDependencies()));
}

if (needsPhoneFrame()) showPhoneFrame();
else void startPreview();

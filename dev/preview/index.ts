import { createApp } from '@glosa/mobile/src/createApp';
import { registerRootComponent } from 'expo';
import { createBrowserDependencies } from './adapters/createBrowserDependencies';
import { needsPhoneFrame, showPhoneFrame } from './phoneFrame';

/** react-native-web ignores `thumbColor` while a switch is on. */
const SWITCH_THUMB_CSS = 'div:has(+ input[role="switch"]) { background-color: white !important }';

async function startPreview(): Promise<void> {
  // A mouse drag would otherwise select the page's text, and a swipe would navigate the browser's history.
  Object.assign(document.documentElement.style, { userSelect: 'none', overscrollBehavior: 'none' });
  // Without this, a browser can round glyph advances to whole pixels, which the Reader's layout does not.
  document.documentElement.style.textRendering = 'geometricPrecision';
  document.head.append(Object.assign(document.createElement('style'), { textContent: SWITCH_THUMB_CSS }));
  registerRootComponent(createApp(await createBrowserDependencies()));
}

if (needsPhoneFrame()) showPhoneFrame();
else void startPreview();

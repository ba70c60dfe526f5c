/** Each rule removes a difference between a browser with react-native-web and a phone. */
const BROWSER_CSS = `
  html {
    /* A mouse drag would select the page's text, and a swipe would navigate the browser's history. */
    user-select: none;
    overscroll-behavior: none;
    /* A browser can round glyph advances to whole pixels, which the Reader's layout does not. */
    text-rendering: geometricPrecision;
  }

  /* react-native-web ignores thumbColor while a switch is on. */
  div:has(+ input[role='switch']) { background-color: white !important; }

  /* react-native-web limits a Text with numberOfLines to its parent's width. */
  [data-testid='reader-page-content'] > div { max-width: none; }

  /* A browser cancels the page swipe over a scroll container that does not declare its direction. */
  [data-testid='reader-native-text'] { touch-action: pan-y; }
`;

export function addBrowserStyles(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: BROWSER_CSS }));
}

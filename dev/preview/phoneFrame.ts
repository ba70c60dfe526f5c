const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const WIDE_DESKTOP_WINDOW = '(min-width: 600px) and (not (pointer: coarse))';

/** `?frame=off` shows the app at the window's own size. */
export function needsPhoneFrame(): boolean {
  const isFrameDisabled = new URLSearchParams(location.search).get('frame') === 'off';
  return !isFrameDisabled && matchMedia(WIDE_DESKTOP_WINDOW).matches;
}

/** An iframe gives the app a phone-sized window, which its modals and dimensions follow. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Glosa';
  frame.src = '?frame=off';
  Object.assign(frame.style, {
    width: `${PHONE_WIDTH}px`,
    height: `min(${PHONE_HEIGHT}px, 100vh - 32px)`,
    border: 'none',
    borderRadius: '24px',
    boxShadow: '0 12px 48px rgba(15, 23, 42, 0.25)',
  });
  Object.assign(document.body.style, { display: 'grid', placeItems: 'center', background: '#D9DDE4' });
  document.body.replaceChildren(frame);
}

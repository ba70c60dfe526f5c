declare global {
  interface Window {
    /** `pendingUtterance` is the one being spoken. It ends when a test dispatches `end` on it. */
    fakeSpeech: { spokenTexts: string[]; pendingUtterance?: SpeechSynthesisUtterance };
  }
}

/** Runs in the page. Headless Chromium has no voices, so this provides one for each language except Czech. */
export function installFakeSpeech(): void {
  window.fakeSpeech = { spokenTexts: [] };
  Object.assign(speechSynthesis, {
    getVoices: () => ['en', 'pl', 'uk', 'de', 'es', 'it', 'fr'].map((lang) => ({ lang })),
    speak(utterance: SpeechSynthesisUtterance) {
      window.fakeSpeech.spokenTexts.push(utterance.text);
      window.fakeSpeech.pendingUtterance = utterance;
    },
    cancel() {
      window.fakeSpeech.pendingUtterance?.dispatchEvent(
        Object.assign(new Event('error'), { error: 'interrupted' }),
      );
    },
  });
}

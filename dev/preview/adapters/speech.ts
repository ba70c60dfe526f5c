import type { Speech } from '@glosa/mobile/src/services/dependencies';

export function createSpeech(): Speech {
  // Chromium starts to load its voice list on the first call.
  speechSynthesis.getVoices();
  return {
    speakText: (text, language, rate = 1) =>
      new Promise((resolve, reject) => {
        speechSynthesis.cancel();
        if (!speechSynthesis.getVoices().some((voice) => voice.lang.startsWith(language))) {
          resolve('voiceMissing');
          return;
        }
        const utterance = Object.assign(new SpeechSynthesisUtterance(text), { lang: language, rate });
        utterance.addEventListener('end', () => resolve('finished'));
        utterance.addEventListener('error', ({ error }) => {
          if (error === 'interrupted' || error === 'canceled') resolve('stopped');
          else reject(new Error(`speech synthesis failed with ${error}`));
        });
        speechSynthesis.speak(utterance);
      }),

    stopSpeaking: () => Promise.resolve(speechSynthesis.cancel()),
  };
}

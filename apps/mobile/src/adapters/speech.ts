import type { Language } from '@glosa/domain';
import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '../services/dependencies';

export function createSpeech(): Speech {
  const languagesWithVoice = new Set<Language>();
  let latestRequestNumber = 0;

  /** A missing voice is not cached, because the user can install it while the app runs. */
  async function hasVoice(language: Language): Promise<boolean> {
    if (languagesWithVoice.has(language)) return true;
    // On Android this resolves only after the speech engine has started.
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    if (voices.some((voice) => voice.language.split(/[-_]/)[0] === language))
      languagesWithVoice.add(language);
    return languagesWithVoice.has(language);
  }

  return {
    async speakText(text, language, rate = 1) {
      const requestNumber = ++latestRequestNumber;
      await ExpoSpeech.stop();
      if (!(await hasVoice(language))) return 'voiceMissing';
      if (requestNumber !== latestRequestNumber) return 'stopped';
      return new Promise((resolve, reject) => {
        ExpoSpeech.speak(text, {
          // Android passes this to `Locale(language)`, which does not accept a region.
          language,
          rate,
          // The app's own audio session would let the iOS silent switch mute the voice.
          useApplicationAudioSession: false,
          onDone: () => resolve('finished'),
          onStopped: () => resolve('stopped'),
          onError: reject,
        });
      });
    },

    stopSpeaking() {
      latestRequestNumber += 1;
      return ExpoSpeech.stop();
    },
  };
}

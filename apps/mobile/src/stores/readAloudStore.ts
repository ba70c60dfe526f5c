import type { Language } from '@glosa/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Speech } from '../services/dependencies';
import { findSentenceBefore, findSentenceFrom, type Sentence } from '../services/reader/bookSentences';
import type { BookSource } from '../services/reader/bookSource';
import { isOffsetOnPage, type ReaderStore } from './readerStore';

const SPEECH_RATES = [1, 1.25, 1.5, 0.5, 0.75];
/** Android's speech engine rejects text of more than 4,000 characters. */
const MAX_UTTERANCE_LENGTH = 3000;

export interface ReadAloudState {
  /** Null while the player is closed. */
  language: Language | null;
  sentence: Sentence | null;
  isPlaying: boolean;
  rate: number;
  startReading: (language: Language) => void;
  pauseReading: () => void;
  resumeReading: () => void;
  stopReading: () => void;
  readPreviousSentence: () => void;
  readNextSentence: () => void;
  cycleRate: () => void;
}

export interface ReadAloudOptions {
  source: BookSource;
  reader: ReaderStore;
  speech: Speech;
  onVoiceMissing: () => void;
  onError: (error: unknown) => void;
}

/** An utterance ends with the page's last word, so that the page turns when the voice reaches its end. */
function getUtteranceText(sentence: Sentence, start: number, pageEnd: number): string {
  const text = sentence.text.slice(start - sentence.start).slice(0, MAX_UTTERANCE_LENGTH);
  const lastIndexOnPage = Math.max(0, pageEnd - start - 1);
  const spaceIndex = text.slice(lastIndexOnPage).search(/\s/);
  return spaceIndex === -1 ? text : text.slice(0, lastIndexOnPage + spaceIndex + 1);
}

export function createReadAloudStore(options: ReadAloudOptions): StoreApi<ReadAloudState> {
  const { source, reader, speech } = options;
  /** The book offset of the current utterance. */
  let utteranceStart = 0;
  let playback = new AbortController();

  return createStore((setState, getState) => {
    async function speakSentences(offset: number, language: Language, signal: AbortSignal): Promise<void> {
      utteranceStart = offset;
      while (!signal.aborted) {
        const sentence = await findSentenceFrom(source, utteranceStart);
        if (signal.aborted) return;
        if (!sentence) return stopReading();
        utteranceStart = Math.max(utteranceStart, sentence.start);
        setState({ sentence });
        await reader.actions.revealOffset(utteranceStart);
        if (signal.aborted) return;

        const text = getUtteranceText(sentence, utteranceStart, reader.getState().page.end);
        const outcome = await speech.speakText(text.trim(), language, getState().rate);
        if (signal.aborted) return;
        if (outcome === 'stopped') return setState({ isPlaying: false });
        if (outcome === 'voiceMissing') {
          options.onVoiceMissing();
          return stopReading();
        }
        utteranceStart += text.length;
      }
    }

    function playFrom(offset: number): void {
      const { language } = getState();
      if (!language) return;
      playback.abort();
      playback = new AbortController();
      setState({ isPlaying: true });
      speakSentences(offset, language, playback.signal).catch(handleError);
    }

    function handleError(error: unknown): void {
      pauseReading();
      options.onError(error);
    }

    function pauseReading(): void {
      if (!getState().isPlaying) return;
      playback.abort();
      setState({ isPlaying: false });
      speech.stopSpeaking().catch(options.onError);
    }

    function stopReading(): void {
      pauseReading();
      setState({ language: null, sentence: null });
    }

    // The voice follows the user to another page.
    reader.subscribe(({ page }, previousState) => {
      if (page === previousState.page || !getState().language || isOffsetOnPage(page, utteranceStart)) return;
      utteranceStart = page.start;
      if (getState().isPlaying) playFrom(page.start);
      else setState({ sentence: null });
    });

    return {
      language: null,
      sentence: null,
      isPlaying: false,
      rate: 1,
      pauseReading,
      stopReading,
      startReading(language) {
        setState({ language });
        playFrom(reader.getState().page.start);
      },
      resumeReading: () => playFrom(utteranceStart),
      readNextSentence: () => playFrom(getState().sentence?.end ?? utteranceStart),
      readPreviousSentence() {
        const currentStart = getState().sentence?.start ?? utteranceStart;
        findSentenceBefore(source, currentStart).then(
          (sentence) => playFrom(sentence?.start ?? currentStart),
          handleError,
        );
      },
      cycleRate() {
        setState(({ rate }) => ({ rate: SPEECH_RATES[SPEECH_RATES.indexOf(rate) + 1] ?? 1 }));
        if (getState().isPlaying) playFrom(utteranceStart);
      },
    };
  });
}

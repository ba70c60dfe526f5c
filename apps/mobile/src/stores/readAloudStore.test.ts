import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createLayoutOptions, createTestSource, openTestReader } from '../../test/readerFixtures';
import type { SpeechOutcome } from '../services/dependencies';
import { createReadAloudStore } from './readAloudStore';

/** Starts to read with a voice whose utterances end only through `endUtterance`. */
async function startPlayer(sections = [['One. Two.'], ['Three.']]) {
  const source = createTestSource(sections);
  const reader = await openTestReader(source);
  const utterances: { text: string; rate?: number; resolve: (outcome: SpeechOutcome) => void }[] = [];
  const notices: unknown[] = [];
  const player = createReadAloudStore({
    source,
    reader,
    speech: {
      speakText: (text, _language, rate) =>
        new Promise((resolve) => utterances.push({ text, rate, resolve })),
      stopSpeaking: async () => utterances.at(-1)?.resolve('stopped'),
    },
    onVoiceMissing: () => notices.push('voiceMissing'),
    onError: (error) => notices.push(error),
  });
  player.getState().startReading('en');
  await flushPromises();

  async function endUtterance(outcome: SpeechOutcome = 'finished'): Promise<void> {
    utterances.at(-1)?.resolve(outcome);
    await flushPromises();
  }
  async function getSpokenTexts(): Promise<string[]> {
    await flushPromises();
    return utterances.map(({ text }) => text);
  }
  return { reader, player, utterances, notices, endUtterance, getSpokenTexts };
}

it('turns to the page of the spoken sentence', async () => {
  const { reader, endUtterance } = await startPlayer();
  await endUtterance();
  await endUtterance();
  expect(reader.getPageText()).toBe('Three.');
});

it('splits a sentence at a page break', async () => {
  const { endUtterance, getSpokenTexts } = await startPlayer([['first\nsecond\nthird line.']]);
  await endUtterance();
  expect(await getSpokenTexts()).toEqual(['first\nsecond', 'third line.']);
});

it('closes at the end of the book', async () => {
  const { player, endUtterance } = await startPlayer([['One.']]);
  await endUtterance();
  expect(player.getState()).toMatchObject({ language: null, isPlaying: false });
});

it('repeats the sentence after a pause', async () => {
  const { player, getSpokenTexts } = await startPlayer();
  player.getState().pauseReading();
  player.getState().resumeReading();
  expect(await getSpokenTexts()).toEqual(['One.', 'One.']);
});

it('goes back to the last sentence of the previous section', async () => {
  const { player, endUtterance, getSpokenTexts } = await startPlayer();
  await endUtterance();
  await endUtterance();
  player.getState().readPreviousSentence();
  expect(await getSpokenTexts()).toEqual(['One.', 'Two.', 'Three.', 'Two.']);
});

it('repeats no sentence when the layout changes', async () => {
  const { reader, endUtterance, getSpokenTexts } = await startPlayer([['One.', 'Two.']]);
  await endUtterance();
  reader.actions.setLayoutOptions(createLayoutOptions({ height: 30 }));
  expect(await getSpokenTexts()).toEqual(['One.', 'Two.']);
});

it('follows the user to another page', async () => {
  const { reader, getSpokenTexts } = await startPlayer();
  await reader.actions.turnPage(1);
  expect(await getSpokenTexts()).toEqual(['One.', 'Three.']);
});

it('repeats the sentence at a new speed', async () => {
  const { player, utterances } = await startPlayer();
  player.getState().cycleRate();
  await flushPromises();
  expect(utterances.at(-1)).toMatchObject({ text: 'One.', rate: 1.25 });
});

it('pauses when another utterance interrupts it', async () => {
  const { player, endUtterance } = await startPlayer();
  await endUtterance('stopped');
  expect(player.getState()).toMatchObject({ language: 'en', isPlaying: false });
});

it('reports a missing voice', async () => {
  const { notices, endUtterance } = await startPlayer();
  await endUtterance('voiceMissing');
  expect(notices).toEqual(['voiceMissing']);
});

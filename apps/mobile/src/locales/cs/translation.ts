import type { Messages } from '../messages';

export const translation: Messages['translation'] = {};

import type { Messages } from '../messages';

export const dictionary: Messages['dictionary'] = {};

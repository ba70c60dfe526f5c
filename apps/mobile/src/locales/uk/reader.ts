import type { Messages } from '../messages';

export const reader: Messages['reader'] = {};

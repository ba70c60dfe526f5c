import type { Messages } from '../messages';

export const catalog: Messages['catalog'] = {};

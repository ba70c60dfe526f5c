import type { Messages } from '../messages';

export const profile: Messages['profile'] = {};

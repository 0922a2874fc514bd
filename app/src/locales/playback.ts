import { defineMessages } from './defineMessages';

export const playback = defineMessages({}, {});

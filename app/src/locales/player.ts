import { defineMessages } from './defineMessages';

export const player = defineMessages({}, {});

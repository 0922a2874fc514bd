import { defineMessages } from './defineMessages';

export const browse = defineMessages({}, {});

import { defineMessages } from './defineMessages';

export const privacy = defineMessages({}, {});

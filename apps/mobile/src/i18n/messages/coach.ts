import { defineMessages } from '../define-messages';

export const coach = defineMessages({}, {});

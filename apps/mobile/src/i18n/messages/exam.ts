import { defineMessages } from '../define-messages';

export const exam = defineMessages({}, {});

import { defineMessages } from '../define-messages';

export const questions = defineMessages({}, {});

import { defineMessages } from '../define-messages';

export const catalog = defineMessages({}, {});

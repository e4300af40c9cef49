import { defineMessages } from '../define-messages';

export const labs = defineMessages({}, {});

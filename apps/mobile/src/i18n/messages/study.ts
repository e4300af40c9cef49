import { defineMessages } from '../define-messages';

export const study = defineMessages({}, {});

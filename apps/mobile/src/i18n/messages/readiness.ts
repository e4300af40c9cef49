import { defineMessages } from '../define-messages';

export const readiness = defineMessages({}, {});

import { account } from './messages/account';
import { catalog } from './messages/catalog';
import { common } from './messages/common';
import { exam } from './messages/exam';
import { questions } from './messages/questions';
import { readiness } from './messages/readiness';
import { settings } from './messages/settings';
import { study } from './messages/study';

export const namespaces = { account, catalog, common, exam, questions, readiness, settings, study };

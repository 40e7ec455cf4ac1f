import type { LinkList } from '@rehab-sport/contract';
import { readAsParticipant } from '../db/access';
import type { Db } from '../db/tables';

export const listLinks = (db: Db, sessionId: string) => readAsParticipant<LinkList>(db, sessionId, 'list_links');

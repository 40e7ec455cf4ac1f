import type { MessageList } from '@rehab-sport/contract';
import { readAsParticipant } from '../db/access';
import type { Db } from '../db/tables';

export const listMessages = (db: Db, sessionId: string, cursor?: string) =>
  readAsParticipant<MessageList>(db, sessionId, 'list_messages', cursor);

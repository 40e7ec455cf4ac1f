import type { IssuedCode, ListedCode } from '@rehab-sport/contract/schemas';
import type { Command } from 'commander';
import { call } from '../client';
import { print, showTime } from '../output';

export function addCodeCommands(facility: Command) {
  const codes = facility.command('codes').description("participants' app codes");

  const issue = codes.command('issue <participant>').description('make a code for a participant number');
  issue.action(async (participantRef: string) => {
    const issued = await call<IssuedCode>('POST', '/facility/codes', { participantRef });
    const grouped = `${issued.code.slice(0, 4)}-${issued.code.slice(4)}`;
    print(issue, issued, [
      `App code for ${participantRef}, shown only this once: ${grouped}`,
      `Its id, for revoking: ${issued.id}`,
    ]);
  });

  const list = codes.command('list').description('list the codes and their status');
  list.action(async () => {
    const reply = await call<{ codes: ListedCode[] }>('GET', '/facility/codes');
    const lines = reply.codes.map(
      (code) => `${code.id}  ${showTime(code.issuedAt)}  ${code.status.padEnd(8)}  ${code.participantRef}`,
    );
    print(list, reply, lines.length > 0 ? lines : ['No codes yet.']);
  });

  const revoke = codes.command('revoke <id>').description("revoke a code, which also ends its account's access");
  revoke.action(async (id: string) => {
    await call('DELETE', `/facility/codes/${encodeURIComponent(id)}`);
    print(revoke, { id, status: 'revoked' }, ['Revoked.']);
  });
}

import { type Language, LANGUAGES } from '@rehab-sport/contract';
import type { IssuedCode, ListedCode } from '@rehab-sport/contract/schemas';
import { type Command, Option } from 'commander';
import { call } from '../client';
import { Failure } from '../failure';
import { asOption } from '../options';
import { counted, print, showCode, showTime } from '../output';
import { readRef } from '../sheets/cells';
import { readTimeSpan } from '../sheets/times';

async function issueOne(command: Command, participantRef: string) {
  const issued = await call<IssuedCode>('POST', '/facility/codes', { participantRef });
  print(command, issued, [
    `App code for ${participantRef}, shown only this once: ${showCode(issued.code)}`,
    `Its id, for revoking: ${issued.id}`,
    ...(issued.hasProgramme
      ? []
      : [`${participantRef} has no programme yet, so the app will be empty. Check the number.`]),
  ]);
}

async function issueAll(command: Command, options: { out?: string; language: Language }) {
  const { issueCodesToFile } = await import('../code-file');
  const batch = await issueCodesToFile(options);
  print(
    command,
    batch,
    batch.file
      ? [
          `${batch.file}: ${counted(batch.codes.length, 'code')}, shown only this once.`,
          "Each opens a person's health data. Delete the file when the letters are printed.",
        ]
      : ['Nobody needs a code: everyone with a programme has a link or an unused code.'],
  );
}

async function revokeUnused(command: Command, issuedSince: string) {
  const reply = await call<{ revoked: number }>('POST', '/facility/codes/revoke-unused', { issuedSince });
  print(command, reply, [`Revoked ${counted(reply.revoked, 'unused code')}.`]);
}

export function addCodeCommands(facility: Command) {
  const codes = facility.command('codes').description("participants' app codes");

  const issue = codes
    .command('issue')
    .description('make a code for one participant, or for all who need one')
    .argument('[participant]', "the participant's number", asOption(readRef))
    .option('--all-unlinked', 'for everyone with no link and no unused code, into a file for a mail merge')
    .option('--out <file>', 'that file, .csv or .xlsx (default: a new app-codes-N.csv)')
    .addOption(new Option('--language <language>', "of that file's headers").choices(LANGUAGES).default('de'));
  issue.action((ref: string | undefined, options: { allUnlinked?: boolean; out?: string; language: Language }) => {
    if (ref === undefined && options.allUnlinked) return issueAll(issue, options);
    if (ref !== undefined && !options.allUnlinked && !options.out) return issueOne(issue, ref);
    throw new Failure('usage', "Give either a participant's number, or --all-unlinked for a file.");
  });

  const list = codes.command('list').description('list the codes and their status');
  list.action(async () => {
    const reply = await call<{ codes: ListedCode[] }>('GET', '/facility/codes');
    const lines = reply.codes.map(
      (code) => `${code.id}  ${showTime(code.issuedAt)}  ${code.status.padEnd(8)}  ${code.participantRef}`,
    );
    print(list, reply, lines.length > 0 ? lines : ['No codes yet.']);
  });

  const revoke = codes
    .command('revoke [id]')
    .description("revoke a code, which also ends its account's access")
    .option('--unused-since <time>', 'or, for a lost file, all unused ones issued since then', asOption(readTimeSpan));
  revoke.action(async (id: string | undefined, { unusedSince }: { unusedSince?: { startsAt: string } }) => {
    if (unusedSince && !id) return revokeUnused(revoke, unusedSince.startsAt);
    if (unusedSince || !id) throw new Failure('usage', "Give either a code's id, or --unused-since.");
    await call('DELETE', `/facility/codes/${encodeURIComponent(id)}`);
    print(revoke, { id, status: 'revoked' }, ['Revoked.']);
  });
}

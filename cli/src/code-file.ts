import { inGermany, type Language } from '@rehab-sport/contract';
import type { CodeBatch } from '@rehab-sport/contract/schemas';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { call, serverNow } from './client';
import { Failure } from './failure';
import { showCode } from './output';
import { tableFile } from './sheets/write-table';

const HEADER = { de: ['Teilnehmer', 'Code', 'App'], en: ['Participant', 'Code', 'App'] };

function freeName(number = 1): string {
  const name = `app-codes-${number}.csv`;
  return existsSync(name) ? freeName(number + 1) : name;
}

/** Issues a code to everyone who needs one, into a file for a mail merge. Without any, it leaves no file. */
export async function issueCodesToFile({ out, language }: { out?: string; language: Language }) {
  const now = inGermany(await serverNow());
  const file = out ?? freeName();
  const startAgain =
    'Codes cannot be shown again. Revoke any new ones with ' +
    `\`codes revoke --unused-since ${now.toISO()}\`, then issue them anew.`;

  async function write(content: string | Buffer, flag: string, advice: string) {
    await writeFile(file, content, { flag, mode: 0o600 }).catch(({ code }: NodeJS.ErrnoException) => {
      if (code === 'EEXIST') throw new Failure('file_exists', `${file} exists, and may hold codes. ${advice}`);
      throw new Failure('cannot_write', `Cannot write ${file} (${code}). ${advice}`);
    });
  }

  // The server shows a code only once, so the file must be ours before there is any.
  await write('', 'wx', 'Choose another with --out.');
  let batch: CodeBatch | undefined;
  try {
    batch = await call<CodeBatch>('POST', '/facility/codes/unlinked', undefined, startAgain);
  } finally {
    if (!batch?.codes.length) await rm(file);
  }
  const { appUrl, codes } = batch;
  if (codes.length === 0) return { ...batch, file: null };

  const rows = codes.map(({ participantRef, code }) => [participantRef, showCode(code), appUrl]);
  const format = /\.xlsx$/i.test(file) ? 'xlsx' : 'csv';
  await write(await tableFile([HEADER[language], ...rows], format, language), 'w', startAgain);
  return { ...batch, file };
}

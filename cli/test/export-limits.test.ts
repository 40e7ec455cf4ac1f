import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../backend/test/support/test-server';
import { describeExport, exportFiles } from '../src/sheets/export-files';
import { importFiles } from '../src/sheets/import-files';
import { useDesk } from './desk-files';
import { FIXTURES } from './run-command';

// Lower limits, which a few rows can reach.
const lowered = vi.hoisted(() => ({}));
vi.mock('@rehab-sport/contract/schemas', async (original) => {
  const schemas = await original();
  return {
    ...schemas,
    get MAX_RECORDS() {
      return lowered.rows ?? schemas.MAX_RECORDS;
    },
    get MAX_RECORDS_BYTES() {
      return lowered.bytes ?? schemas.MAX_RECORDS_BYTES;
    },
  };
});

const server = useServer();
const { facility, run } = useDesk(server);

test.each([
  ['xlsx', 6, 100_000, true],
  ['xlsx', 6, 8000, false],
  ['csv', 6, 8000, true],
  ['csv', 6, 100, false],
  ['csv', 5, 8000, false],
])('an export as %s says whether it imports back within %i rows and %i bytes', async (format, rows, bytes, fits) => {
  Object.assign(lowered, { rows: undefined, bytes: undefined });
  await run('import', ...FIXTURES);
  vi.stubEnv('REHAB_URL', server.url);
  vi.stubEnv('REHAB_KEY', facility.token);
  Object.assign(lowered, { rows, bytes });

  const report = await exportFiles(join(server.dataDir, facility.id), { format, language: 'de' });
  expect(describeExport(report).join().includes('more than one import takes')).toBe(!fits);
  const importing = importFiles([...new Set(report.files.map(({ file }) => file))], true, () => {});
  if (fits) expect(await importing).toMatchObject({ unchanged: 6 });
  else await expect(importing).rejects.toThrow(/(more|larger) than/);
});

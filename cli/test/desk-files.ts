import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach } from 'vitest';
import { newFacility } from '../../backend/test/support/client';
import { COMMAND } from '../../testing/server-process';
import { runCommand } from './run-command';

/** A new facility for each test, its command line, and a place for its files. */
export function useDesk(server) {
  const run = (...args) => runCommand(COMMAND, args, { REHAB_URL: server.url, REHAB_KEY: facility.token });
  const facility = {};
  beforeEach(async () => void Object.assign(facility, await newFacility(server.url)));
  return {
    facility,
    run,
    json: async (...args) => JSON.parse((await run(...args, '--json')).out),
    file(content, name = `${crypto.randomUUID()}.csv`) {
      writeFileSync(join(server.dataDir, name), content);
      return join(server.dataDir, name);
    },
  };
}

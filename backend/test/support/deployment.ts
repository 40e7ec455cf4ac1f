import { execFileSync } from 'node:child_process';
import { createDatabase, postgresProgram, runSql } from '../../../testing/postgres-cluster';
import { startRelay } from '../../../testing/push-relay';
import { startServerProcess } from '../../../testing/server-process';
import { DAY, newFacility, newParticipant, programme } from './client';
import { startMailServer } from './mail-server';

export const NEXT_WEEK = Date.now() + 7 * DAY;
export const range = (count) => [...Array(count).keys()];

/** Tries again when told to, as a participant would. */
async function insist(person, path, body?) {
  const reply = await person.post(path, body);
  return reply.code === 'facility_busy' ? insist(person, path, body) : reply;
}

/** Built server processes in production mode on one new database, all started at once. */
export async function deploy(adminUrl, processCount) {
  const database = await createDatabase(adminUrl);
  const [mail, relay] = [await startMailServer(), await startRelay()];
  const env = {
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    PUSH_RELAY_URL: relay.url,
    PUBLIC_URL: 'https://termine.example.org',
  };
  const processes = await Promise.all(range(processCount).map(() => startServerProcess(env)));
  const query = (text) => runSql(database.url, text);

  const deployment = {
    env,
    database,
    mail,
    relay,
    processes,
    query,
    on: (index) => ({ url: processes[index % processCount].url, query }),

    /** A facility whose participant n holds appointment An in `homeOf(n)`, spread over the processes. */
    async populate(count, slots, homeOf) {
      const facility = await newFacility(processes[0].url);
      const list = {
        programmes: range(count).map((n) => programme(`V${n}`, `P${n}`)),
        slots,
        appointments: range(count).map((n) => ({ ref: `A${n}`, programmeRef: `V${n}`, slotRef: homeOf(n) })),
      };
      await facility.write(list);
      const slotIds = Object.fromEntries((await facility.all('slots')).map(({ ref, id }) => [ref, id]));
      const people = await Promise.all(
        range(count).map(async (n) => {
          const person = await newParticipant(
            { ...deployment.on(n), query: (text) => (queue = queue.then(() => query(text))) },
            [facility, `P${n}`],
          );
          const [{ id }] = await person.appointments();
          const move = (ref, appointmentId = id) =>
            insist(person, `/appointments/${appointmentId}/reschedule`, { slotId: slotIds[ref] });
          return { ...person, id, move, cancel: () => insist(person, `/appointments/${id}/cancel`) };
        }),
      );
      return { facility, list, people, slotIds };
    },

    /** Dumps the database. Each call of the result restores that into a new one, and gives a server's address on it. */
    backUp() {
      const dump = execFileSync(postgresProgram('pg_dump'), ['--format=custom', database.url]);
      return async (clusterUrl = adminUrl) => {
        const copy = await createDatabase(clusterUrl);
        await runSql(copy.adminUrl, 'alter schema public owner to rehab');
        execFileSync(postgresProgram('pg_restore'), ['--single-transaction', '--dbname', copy.url], { input: dump });
        processes.push(await startServerProcess({ ...env, DATABASE_URL: copy.url }));
        return processes.at(-1).url;
      };
    },

    miscountedSlots: () =>
      query(
        "select ref from slot s where held <> (select count(*) from appointment a where a.slot_id = s.id and a.status <> 'cancelled')",
      ),

    async stop() {
      await Promise.all(processes.map((server) => server.stop()));
      await deployment.mail.stop();
      deployment.relay.stop();
    },
  };
  // One connection at a time, however many accounts are made at once.
  let queue = Promise.resolve();
  return deployment;
}

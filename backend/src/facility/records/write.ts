// Holds the facility's lock only while it must: participants' changes wait for it.
import { RECORD_KINDS, type Records } from '@rehab-sport/contract/schemas';
import { readAsFacility } from '../../db/access';
import { FACILITY_WAIT_MS, type FacilityCaller, writeAsFacility } from '../../db/facility-lock';
import { type Db, iso } from '../../db/tables';
import { createTurns, patienceOf } from '../../db/turns';
import type { Services } from '../../services';
import { erasureMarks } from './erased';
import { planRecords } from './plan';
import { fingerprint } from './rows';
import { analyseGrowth, storePlan } from './store';

/** So few are planned in less time than it takes to find out whether a plan still holds. */
const PLANNED_UNDER_LOCK = 500;

const inTurn = createTurns();

export async function writeRecords(
  services: Services,
  request: FacilityCaller,
  records: Required<Records>,
  dryRun: boolean,
) {
  const { facilityId } = request;
  const marks = erasureMarks(services.settings.secret, facilityId);
  const planIn = (tx: Db) => planRecords(tx, marks, records, iso(services.now()));
  const planAhead = () =>
    inTurn(facilityId, patienceOf(request, FACILITY_WAIT_MS), () =>
      readAsFacility(services.db, facilityId, async (tx) => ({
        plan: await planIn(tx),
        basis: dryRun ? undefined : await fingerprint(tx),
      })),
    );

  const count = RECORD_KINDS.reduce((sum, kind) => sum + records[kind].length, 0);
  const ahead = dryRun || count > PLANNED_UNDER_LOCK ? await planAhead() : undefined;
  if (ahead && (dryRun || RECORD_KINDS.every((kind) => ahead.plan[kind].written.size === 0))) return ahead.plan;

  const plan = await writeAsFacility(services, request, async (tx) => {
    const current = ahead && ahead.basis === (await fingerprint(tx)) ? ahead.plan : await planIn(tx);
    await storePlan(tx, facilityId, current);
    return current;
  });
  // For whoever reads next. The write is stored, so a failure here must not look like its own.
  await analyseGrowth(services.db, plan).catch((err: unknown) =>
    services.log.warn({ err }, 'Statistics were not renewed'),
  );
  return plan;
}

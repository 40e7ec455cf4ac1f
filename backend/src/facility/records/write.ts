// Holds the facility's lock only while it must: participants' changes wait for it.
import { RECORD_KINDS, type Records, type RecordsQuery } from '@rehab-sport/contract/schemas';
import { readAsFacility } from '../../db/access';
import { FACILITY_WAIT_MS, type FacilityCaller, writeAsFacility } from '../../db/facility-lock';
import { type Db, iso } from '../../db/tables';
import { createTurns, patienceOf } from '../../db/turns';
import { ApiError } from '../../errors';
import type { Services } from '../../services';
import { erasureMarks } from './erased';
import { type Plan, planRecords } from './plan';
import { fingerprint } from './rows';
import { analyseGrowth, storePlan } from './store';

/** So few are planned in less time than it takes to find out whether a plan still holds. */
const PLANNED_UNDER_LOCK = 500;

const inTurn = createTurns();

function refuseIfKept(plan: Plan) {
  const [first, ...others] = RECORD_KINDS.flatMap((kind) => plan[kind].kept);
  if (first === undefined) return;
  const changed = others.length > 0 ? `${first} and ${others.length} more` : first;
  throw new ApiError('appointment_changed', `${changed} changed just now. Nothing was stored. Look, and try again.`);
}

export async function writeRecords(
  services: Services,
  request: FacilityCaller,
  records: Required<Records>,
  { dryRun, ifCurrent }: RecordsQuery,
) {
  const { facilityId } = request;
  const marks = erasureMarks(services.settings.secret, facilityId);
  async function planIn(tx: Db) {
    const plan = await planRecords(tx, marks, records, iso(services.now()));
    if (ifCurrent) refuseIfKept(plan);
    return plan;
  }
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

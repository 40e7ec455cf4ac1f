import { HOUR_MS, PUSH_KINDS } from '@rehab-sport/contract';
import type { Hub } from '../events/hub';
import { sendDueMail, type SendMail } from '../mail/outbox';
import { pushChannel } from '../push/channels';
import { sendDuePushes } from '../push/outbox';
import { queueReminders } from '../push/reminders';
import type { Services } from '../services';
import { cleanUp } from './clean-up';
import { repeatingJob } from './repeating-job';

// New rows wake their job at once. The timer is for retries.
const RETRY_CHECK_MS = 2000;
const REMINDER_CHECK_MS = 30_000;

export function startJobs(services: Services, hub: Hub, sendMail: SendMail) {
  const { log } = services;
  const sendPush = pushChannel(services);
  const reminders = repeatingJob('reminders', REMINDER_CHECK_MS, log, () => queueReminders(services));
  const mail = repeatingJob('mail', RETRY_CHECK_MS, log, () => sendDueMail(services, sendMail));
  // A job for each kind, so that a message to everyone does not hold up a change.
  const pushes = PUSH_KINDS.map((kind) =>
    repeatingJob(`${kind} pushes`, RETRY_CHECK_MS, log, () => sendDuePushes(services, kind, sendPush)),
  );
  const all = [reminders, mail, ...pushes, repeatingJob('clean-up', HOUR_MS, log, () => cleanUp(services))];

  hub.subscribe(['outbox'], {
    receive: ({ type }) => (type === 'mail.queued' ? [mail] : pushes).forEach((job) => void job.wake()),
  });

  return {
    async runAll() {
      for (const job of all) await job.wake();
    },
    stop: () => Promise.all(all.map((job) => job.stop())),
  };
}

import { HOUR_MS, PUSH_KINDS } from '@rehab-sport/contract';
import type { Hub } from '../events/hub';
import { mailOutbox, type SendMail } from '../mail/outbox';
import { pushChannel } from '../push/channels';
import { pushOutbox } from '../push/outbox';
import { queueReminders } from '../push/reminders';
import type { Services } from '../services';
import { cleanUp } from './clean-up';
import { outboxJob } from './outbox';
import { repeatingJob } from './repeating-job';

const REMINDER_CHECK_MS = 30_000;

export function startJobs(services: Services, hub: Hub, sendMail: SendMail) {
  const { log } = services;
  const sendPush = pushChannel(services);
  const reminders = repeatingJob('reminders', REMINDER_CHECK_MS, log, () => queueReminders(services));
  const mail = outboxJob(services, mailOutbox(services, sendMail));
  // A job for each kind, so that a message to everyone does not hold up a change.
  const pushes = PUSH_KINDS.map((kind) => outboxJob(services, pushOutbox(services, kind, sendPush)));
  const outboxes = [mail, ...pushes];
  const cleaning = repeatingJob('clean-up', HOUR_MS, log, () => cleanUp(services));

  hub.subscribe(['outbox'], {
    receive: ({ type }) => (type === 'mail.queued' ? [mail] : pushes).forEach((job) => void job.wake()),
  });

  return {
    async runAll() {
      await reminders.wake();
      for (const outbox of outboxes) await outbox.sendAllDue();
      await cleaning.wake();
    },
    stop: () => Promise.all([reminders, ...outboxes, cleaning].map((job) => job.stop())),
  };
}

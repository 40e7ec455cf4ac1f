import type { ChangeEvent, PushPayload } from '@rehab-sport/contract';

/** `members` are the accounts linked to a facility, and `desk` is the facility itself. */
export type Topic = `${'account' | 'session' | 'participant' | 'members' | 'desk'}:${string}` | 'outbox';

export type HubEvent =
  ChangeEvent | { type: 'push'; push: PushPayload } | { type: 'access.ended' | 'mail.queued' | 'push.queued' };

export interface Subscriber {
  receive(event: HubEvent): void;
  /** Events may have been missed. */
  onGap?(): void;
}

const SLOTS_COALESCE_MS = 500;

/** Hands the database's events to whoever in this process listens for their topic. */
export class Hub {
  private readonly subscribers = new Map<Topic, Set<Subscriber>>();
  private readonly slotsPending = new Set<Topic>();

  /** Returns the way to unsubscribe. */
  subscribe(topics: Topic[], subscriber: Subscriber) {
    for (const topic of topics) this.subscribers.set(topic, (this.subscribers.get(topic) ?? new Set()).add(subscriber));
    return () => {
      for (const topic of topics) {
        const listening = this.subscribers.get(topic);
        listening?.delete(subscriber);
        if (listening?.size === 0) this.subscribers.delete(topic);
      }
    };
  }

  deliver(payload: string) {
    const { topic, ...event } = JSON.parse(payload) as HubEvent & { topic: Topic };
    if (event.type !== 'slots.changed') return this.fanOut(topic, event);

    // Every booking at a facility causes one of these, for all of its members.
    if (this.slotsPending.has(topic)) return;
    this.slotsPending.add(topic);
    setTimeout(() => {
      this.slotsPending.delete(topic);
      this.fanOut(topic, event);
    }, SLOTS_COALESCE_MS).unref();
  }

  announceGap() {
    const everyone = new Set([...this.subscribers.values()].flatMap((listening) => [...listening]));
    everyone.forEach((subscriber) => subscriber.onGap?.());
  }

  private fanOut(topic: Topic, event: HubEvent) {
    for (const subscriber of [...(this.subscribers.get(topic) ?? [])]) subscriber.receive(event);
  }
}

// The booking rules once more, sharing no code with the server. It searches alternatives for each appointment by itself.
import { HOUR } from './client';

export class BookingModel {
  feed = [];

  constructor({ clock, rules, slots, appointments, units }) {
    Object.assign(this, { clock, rules, slots, appointments, units });
  }

  holders = (s) => this.appointments.filter(({ slot, open }) => slot === s && open);

  qualifying = (a) =>
    [...this.slots.keys()].filter((s) => {
      const { start, capacity, cancelled } = this.slots[s];
      const clash = this.appointments.some(
        (other) =>
          other !== a && other.person === a.person && other.open && Math.abs(other.start - start) < 0.75 * HOUR,
      );
      const held = a.open && s === a.slot;
      return !held && !cancelled && start > this.clock.now && this.holders(s).length < capacity && !clash;
    });

  refusal(a, action) {
    const { rules } = this;
    const within = (hours) => a.start - this.clock.now <= hours * HOUR;
    const no_alternative = this.qualifying(a).length === 0;
    const booked = this.appointments.filter(({ person, open }) => person === a.person && open).length;
    const applies = {
      cancel: {
        not_open: !a.open,
        cancel_not_offered: !rules.allowsCancel,
        deadline_passed: within(rules.cancelDeadlineHours),
      },
      reschedule: {
        not_open: !a.open,
        reschedule_not_offered: !rules.allowsReschedule,
        deadline_passed: within(rules.rescheduleDeadlineHours),
        no_alternative,
      },
      rebook: {
        not_cancelled: a.open,
        rebook_not_offered: !rules.allowsRebooking,
        no_units_left: booked >= this.units[a.person],
        no_alternative,
      },
      excuse: {
        not_open: !a.open,
        excuse_not_offered: !rules.acceptsLateNotice && !a.excused,
        deadline_passed: within(0),
        already_excused: a.excused,
        cancel_instead: rules.allowsCancel && !within(rules.cancelDeadlineHours),
      },
      withdraw: { deadline_passed: within(0) },
    }[action];
    return Object.keys(applies).find((reason) => applies[reason]);
  }

  change(a, fields, lastRequest = '') {
    if (Object.entries(fields).every(([key, value]) => a[key] === value)) return;
    if (fields.open === false || (fields.start ?? a.start) !== a.start) a.excused = false;
    Object.assign(a, fields, { version: a.version + 1, lastRequest });
  }

  /** Returns the code that the request must be refused with, if any. */
  request(a, action, s, version) {
    const place = { slot: s, start: this.slots[s].start, open: true, excused: false };
    const [kind, fields] = {
      cancel: ['cancelled', { open: false }],
      reschedule: ['rescheduled', place],
      rebook: ['rebooked', place],
      excuse: ['excused', { excused: true }],
      withdraw: ['excuse_withdrawn', { excused: false }],
    }[action];
    const signature = JSON.stringify([action, fields.slot]);
    const isAboutExcuse = kind.startsWith('excuse');
    if (isAboutExcuse ? a.excused === fields.excused : a.lastRequest === signature) return undefined;
    if (version !== a.version) return 'appointment_changed';
    const refusal = this.refusal(a, action);
    if (refusal && refusal !== 'no_alternative') return refusal;
    if (fields === place && !this.qualifying(a).includes(s)) return 'slot_unavailable';
    this.change(a, fields, signature);
    this.feed.push(kind);
    return undefined;
  }
}

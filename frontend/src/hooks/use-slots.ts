import type { Slot } from '@rehab-sport/contract';
import { useEffect, useState } from 'react';
import { changes } from '@/services/api';
import { useConnection, useOffline } from '@/stores/connection';
import { useView } from '@/stores/view';
import type { Booking } from '@/schedule/bookings';

/** An appointment's alternatives, fetched anew whenever they may have changed. */
export function useSlots({ id, version }: Booking) {
  const [result, setResult] = useState<{ slots?: Slot[]; failed?: boolean }>({});
  const [attempt, setAttempt] = useState(0);
  const slotChanges = useConnection((connection) => connection.slotChanges);
  const slotLost = useView(({ slotLostFor }) => slotLostFor === id);
  const offline = useOffline();

  useEffect(() => {
    let newest = true;
    changes.listSlots(id).then(
      (slots) => setResult((shown) => (newest || !shown.slots ? { slots } : shown)),
      () => newest && setResult((shown) => ({ ...shown, failed: true })),
    );
    return () => {
      newest = false;
    };
  }, [id, version, slotChanges, slotLost, offline, attempt]);

  return { ...result, retry: () => setAttempt(attempt + 1) };
}

import type { PushTarget } from '@rehab-sport/contract';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useView } from '@/stores/view';
import { localGateway } from './local-gateway';
import { phoneGateway } from './phone-gateway';

const useTaps = create<{ waiting?: PushTarget }>(() => ({}));

const keepTap = ({ kind, id }: PushTarget) => useTaps.setState({ waiting: { kind, id } });

export function listenToPushes() {
  const stops = [localGateway, phoneGateway].flatMap((gateway) =>
    gateway ? [gateway.onTap(keepTap), gateway.onReceive((push) => useView.setState({ push }))] : [],
  );
  return () => stops.forEach((stop) => stop());
}

/** A tap waits until the app is signed in and has its screens. */
export function useOpenTappedPush(canOpen: boolean) {
  const waiting = useTaps((taps) => taps.waiting);
  useEffect(() => {
    if (!waiting || !canOpen) return;
    // The navigator takes on the signed-in screens only after this effect.
    const timer = setTimeout(() => {
      useTaps.setState({ waiting: undefined });
      router.navigate({
        pathname: waiting.kind === 'message' ? '/message/[id]' : '/appointment/[id]',
        params: { id: waiting.id },
      });
    });
    return () => clearTimeout(timer);
  }, [waiting, canOpen]);
}

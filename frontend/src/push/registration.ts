import type { Prefs, ServerConfig } from '@rehab-sport/contract';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { notifications } from '@/services/api';
import { storeAgreed } from '@/services/sync';
import { useSession } from '@/stores/session';
import { useSynced } from '@/stores/synced';
import type { PushGateway } from './gateway';
import { localGateway } from './local-gateway';
import { phoneGateway } from './phone-gateway';

/** The preference is the account's, but each phone has its own permission. */
export const usePermission = create(() => ({ granted: true }));

export const gatewayFor = ({ push }: ServerConfig): PushGateway | undefined =>
  ({ socket: localGateway, relay: phoneGateway, none: undefined })[push];

let registered: string | undefined;

async function register(gateway: PushGateway) {
  const token = await gateway.getToken();
  const registration = `${useSession.getState().epoch} ${token}`;
  if (registration === registered) return;
  await notifications.registerDevice(token, Platform.OS === 'ios' ? 'ios' : 'android');
  registered = registration;
}

/** A phone's token can change, so it is sent at each launch. This never asks for permission. */
export async function registerIfWanted() {
  const { data } = useSynced.getState();
  const gateway = data?.prefs.enabled && gatewayFor(data.config);
  if (!gateway) return;
  try {
    const granted = await gateway.hasPermission();
    usePermission.setState({ granted });
    if (granted) await register(gateway);
  } catch {
    // It is tried again after the next sync.
  }
}

export async function savePrefs(prefs: Prefs) {
  const saved = await notifications.setPrefs(prefs);
  storeAgreed('prefs', () => saved);
}

/** False if the phone does not allow it, and then nothing is switched on. */
export async function switchOn(gateway: PushGateway, prefs: Prefs) {
  const granted = await gateway.requestPermission();
  usePermission.setState({ granted });
  if (!granted) return false;
  registered = undefined;
  await register(gateway);
  await savePrefs({ ...prefs, enabled: true });
  return true;
}

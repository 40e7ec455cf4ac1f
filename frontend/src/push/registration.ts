import type { ServerConfig } from '@rehab-sport/contract';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { notifications } from '@/services/api';
import { useSession } from '@/stores/session';
import { useSynced } from '@/stores/synced';
import type { PushGateway } from './gateway';
import { localGateway } from './local-gateway';
import { phoneGateway } from './phone-gateway';
import { savePrefs } from './prefs';

/** The preference is the account's, but each phone has its own permission. */
export const usePermission = create(() => ({ granted: true }));

export const gatewayFor = ({ push }: ServerConfig): PushGateway | undefined =>
  ({ socket: localGateway, relay: phoneGateway, none: undefined })[push];

let registered: string | undefined;

async function register(gateway: PushGateway) {
  const token = await gateway.getToken();
  const registration = `${useSession.getState().epoch} ${token}`;
  if (registration === registered) return;
  registered = registration;
  await notifications.registerDevice(token, Platform.OS === 'ios' ? 'ios' : 'android').catch((error: unknown) => {
    registered = undefined;
    throw error;
  });
}

/** A phone's token can change, so it is sent at each launch. This never asks for permission. */
export async function registerIfWanted() {
  const { prefs, config } = useSynced.getState().data ?? {};
  const gateway = prefs?.enabled && config && gatewayFor(config);
  if (!gateway) return;
  try {
    const granted = await gateway.hasPermission();
    usePermission.setState({ granted });
    if (granted) await register(gateway);
  } catch {
    // It is tried again after the next sync.
  }
}

/** False if the phone does not allow it, and then nothing is switched on. */
export async function switchOn(gateway: PushGateway) {
  const granted = await gateway.requestPermission();
  usePermission.setState({ granted });
  if (!granted) return false;
  registered = undefined;
  await register(gateway);
  await savePrefs({ enabled: true });
  return true;
}

import type { PushPayload, PushTarget } from '@rehab-sport/contract';

export interface PushGateway {
  /** Asks the person, if the system still allows asking. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  /** Each returns the way to stop listening. */
  onReceive(handler: (push: PushPayload) => void): () => void;
  onTap(handler: (target: PushTarget) => void): () => void;
}

import type { PushGateway } from './gateway';

export const phoneGateway: PushGateway | undefined = undefined;

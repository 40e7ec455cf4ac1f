import { SwipeStrip } from '@/components/appointments/swipe-strip';
import { http } from '@/services/http';

export const loadSwipeStrip = async () => ({ SwipeStrip });
export const loadHttp = async () => ({ http });

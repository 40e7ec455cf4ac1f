import { SwipeStrip } from '@/components/appointments/swipe-strip';

export const loadSwipeStrip = async () => ({ SwipeStrip });

/** In a file of its own, which the first screen does not wait for. */
export const loadSwipeStrip = () => import('@/components/appointments/swipe-strip');

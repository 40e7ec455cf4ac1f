// Each in a file of its own, which the first screen does not wait for.
export const loadSwipeStrip = () => import('@/components/appointments/swipe-strip');
export const loadHttp = () => import('@/services/http');

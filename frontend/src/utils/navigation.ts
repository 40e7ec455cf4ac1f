import { router } from 'expo-router';

/** A screen opened from a link or a reload has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const goToAppointments = () => router.dismissTo('/');

// `navigate`, unlike `push`, opens a screen once when it is tapped twice.
export const openAppointment = (id: string) => router.navigate({ pathname: '/appointment/[id]', params: { id } });

import { router } from 'expo-router';
import type { ChangeKind, SlotAction } from '@/schedule/own-change';

/** A screen opened from a link or a reload has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const goToAppointments = () => router.dismissTo('/');

// `navigate`, unlike `push`, opens a screen once when it is tapped twice.
export const openAppointment = (id: string) => router.navigate({ pathname: '/appointment/[id]', params: { id } });

/** The list of slots, or a sheet, for one of an appointment's actions. */
export const actionRoute = (id: string, kind: ChangeKind) =>
  ({ pathname: `/appointment/[id]/${kind}`, params: { id } }) as const;

export const openAction = (id: string, kind: ChangeKind) => router.navigate(actionRoute(id, kind));

export const openReplacement = (id: string) => openAction(id, 'rebook');

export const openSlot = (id: string, action: SlotAction, slotId: string) =>
  router.navigate({
    pathname: `/appointment/[id]/${action === 'rebook' ? 'confirm-rebook' : 'confirm-move'}`,
    params: { id, slotId },
  });

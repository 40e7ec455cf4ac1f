import type { PropsWithChildren } from 'react';

export type DialogProps = PropsWithChildren<{ label: string; onClose(): void }>;

/** A phone presents a sheet's route as a dialog by itself. */
export const Dialog = ({ children }: DialogProps) => children;

import { useEffect } from 'react';
import { create } from 'zustand';
import { Screen } from '@/components/screen';
import { FailedCard, LoadingCard } from '@/components/state-card';
import { t } from '@/i18n';

type Forms = typeof import('@/forms');

const useForms = create<{ forms?: Forms; failed?: boolean }>(() => ({}));

export function loadForms() {
  useForms.setState({ failed: false });
  import('@/forms').then(
    (forms) => useForms.setState({ forms }),
    () => useForms.setState({ failed: true }),
  );
}

/** Not React's `lazy`, which shows its fallback even for a file that has arrived, and never tries again. */
export const formScreen = (name: keyof Forms) =>
  function FormScreen() {
    const Form = useForms(({ forms }) => forms?.[name]);
    const failed = useForms((state) => state.failed);
    useEffect(loadForms, []);
    if (Form) return <Form />;
    return <Screen title={t('app.name')}>{failed ? <FailedCard onRetry={loadForms} /> : <LoadingCard />}</Screen>;
  };

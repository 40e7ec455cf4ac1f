import { Redirect } from 'expo-router';
import { useSession } from '@/stores/session';

/** Where someone who is not signed in starts. */
export default function Entrance() {
  const { pendingEmail, endedBy } = useSession();
  if (pendingEmail) return <Redirect href="/auth/verify-email" />;
  return <Redirect href={endedBy === 'expired' ? '/auth/sign-in' : '/auth/welcome'} />;
}

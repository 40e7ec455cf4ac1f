import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const copy = () => new File(Paths.cache, 'rehab-sport.json');

/** The file stays after the share sheet closes, since the receiving app may read it later. */
export async function saveDataCopy(text: string) {
  copy().write(text);
  await shareAsync(copy().uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function removeDataCopy() {
  if (copy().exists) copy().delete();
}

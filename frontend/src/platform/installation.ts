import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { cacheFile } from './cache-file';

/**
 * An iPhone keeps its keychain when the app is deleted, but not its files, so a missing marker means a new installation.
 * Release 0.1.0 left no marker: an update from it is known by its cache.
 */
export function onNewInstallation(forgetKeychain: () => void) {
  if (Platform.OS !== 'ios') return;
  const marker = new File(Paths.document, 'installed');
  if (marker.exists) return;
  if (!cacheFile.exists()) forgetKeychain();
  try {
    marker.write('');
  } catch {
    // The storage is full. The next launch tries again.
  }
}

import { Share } from 'react-native';

/** Opens the system's share menu. Closing it is not a failure. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

import { Linking, Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import type { StoreUrls } from '../Services';

export async function openAppStore({
  androidStoreUrl,
  iosStoreUrl,
}: StoreUrls): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'ios'
      ? (iosStoreUrl ?? 'https://apps.apple.com/')
      : (androidStoreUrl ??
          `https://play.google.com/store/apps/details?id=${getBundleId()}`),
  );
}

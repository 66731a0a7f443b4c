import {Camera} from 'expo-camera';
import * as Clipboard from 'expo-clipboard';
import {randomUUID} from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import {BackHandler, Share} from 'react-native';

// A token refresh can finish after the screen locks, and must still be saved.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage = {
  getItem: key => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: key => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export const permissions = {
  getCameraStatus: async () =>
    (await Camera.getCameraPermissionsAsync()).status,
  requestCamera: async () =>
    (await Camera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};

export const haptics = {
  playSelection: () => Haptics.selectionAsync(),
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const sharing = {
  shareText: message => Share.share({message}),
  shareFile: (uri, mimeType) => Sharing.shareAsync(uri, {mimeType}),
  copyText: text => Clipboard.setStringAsync(text),
};

export const screenLock = {
  /** Returns the function that lets the screen sleep again. */
  preventSleep() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag);
    return () => {
      deactivateKeepAwake(tag);
    };
  },
};

export const backButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};

import NetInfo from "@react-native-community/netinfo";
import { setStringAsync } from "expo-clipboard";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { shareAsync } from "expo-sharing";
import { Linking, Platform, Share } from "react-native";

import type { Clipboard, Haptics, Links, Network, Sharing } from "../types";

export const sharing: Sharing = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};

/** Devices without a vibration motor reject, and feedback is never essential. */
function ignoreHapticsError(): void {}

export const haptics: Haptics = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreHapticsError),
  notifyError: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignoreHapticsError),
  notifySelection: () => void selectionAsync().catch(ignoreHapticsError),
};

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async openMaps(address) {
    const searchUrl = Platform.OS === "ios" ? "maps://?q=" : "geo:0,0?q=";
    await Linking.openURL(searchUrl + encodeURIComponent(address));
  },
  openSettings: () => Linking.openSettings(),
};

export const network: Network = {
  subscribe(listener) {
    // The default reachability check calls a third party. lib/api/online checks our own server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

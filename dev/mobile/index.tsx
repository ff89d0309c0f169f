import "@expo/metro-runtime";
import "./preview.css";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { App } from "@/App";
import { nativeDevices } from "@/lib/devices/native";

import { getPorts } from "../scripts/ports";
import { browserDevices } from "./devices";

const isBrowser = Platform.OS === "web";

/** The API runs on the machine that served this bundle, with the same port offset. */
function getServerUrl(): string {
  const { hostname, port } = new URL(isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${getPorts(Number(port) - getPorts(0).app).api}`;
}

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? getServerUrl();

registerRootComponent(() => <App devices={isBrowser ? browserDevices : nativeDevices} serverUrl={serverUrl} />);

import { registerRootComponent } from "expo";

import { requireHttpsUrl } from "@/lib/api/server-url";
import { nativeDevices } from "@/lib/devices/native";

import { App } from "./App";

const serverUrl = requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App devices={nativeDevices} serverUrl={serverUrl} />);

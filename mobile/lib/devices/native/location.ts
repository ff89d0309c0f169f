import * as Location from "expo-location";

import type { LocationService } from "../types";

const POSITION_TIMEOUT_MS = 5_000;

export const location: LocationService = {
  async getCoordinates() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return null;
    }
    // getCurrentPositionAsync has no timeout option, and rejects while location services are off.
    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).catch(() => null),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
    ]);
    return position && { latitude: position.coords.latitude, longitude: position.coords.longitude };
  },
};

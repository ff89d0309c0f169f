import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import type { TrialState } from "./state";

const KEY_PREFIX = "trial:";
// Another app version may store another shape, so it starts from new sample data.
const VERSION_PREFIX = `${KEY_PREFIX}${Constants.expoConfig?.version}:`;
const CHUNK_COUNT_KEY = `${VERSION_PREFIX}count`;
/** Android's AsyncStorage cannot read a value of more than 2 MB. */
const CHUNK_LENGTH = 400_000;

function getChunkKeys(chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${VERSION_PREFIX}${index}`);
}

export async function readStoredState(): Promise<TrialState | null> {
  const chunkCount = Number(await AsyncStorage.getItem(CHUNK_COUNT_KEY));
  if (chunkCount === 0) return null;
  const chunks = await AsyncStorage.multiGet(getChunkKeys(chunkCount));
  return JSON.parse(chunks.map(([, chunk]) => chunk).join(""));
}

export async function storeState(state: TrialState): Promise<void> {
  // Escaping surrogates keeps a chunk boundary from splitting a pair.
  const json = JSON.stringify(state).replace(/[\ud800-\udfff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`);
  const entries = getChunkKeys(Math.ceil(json.length / CHUNK_LENGTH)).map((key, index): [string, string] => [
    key,
    json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  ]);
  await AsyncStorage.multiSet([...entries, [CHUNK_COUNT_KEY, String(entries.length)]]);
}

export async function deleteStoredState(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

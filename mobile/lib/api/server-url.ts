/** Returns `serverUrl`, or throws unless it is an HTTPS address. */
export function requireHttpsUrl(serverUrl: string | undefined): string {
  if (serverUrl === undefined || !/^https:\/\/[^\s/]+/.test(serverUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but it is ${JSON.stringify(serverUrl)}.`);
  }
  return serverUrl;
}

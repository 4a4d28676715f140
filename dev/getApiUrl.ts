import Constants from 'expo-constants';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** Returns the address of the development API, which runs on the same host as the bundler. */
export function getApiUrl(fallbackHostname = 'localhost'): string {
  const hostUri = Constants.expoConfig?.hostUri;
  const hostname = hostUri ? new URL(`http://${hostUri}`).hostname : fallbackHostname;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`;
}

import { Platform } from 'react-native';

/** Returns the API's base URL with no trailing slash. The web build defaults to the origin that served it. */
export function resolveApiUrl(configuredUrl: string | undefined, isRelease: boolean): string {
  const apiUrl = configuredUrl?.replace(/\/+$/, '');
  if (Platform.OS === 'web') return apiUrl || window.location.origin;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, but is ${apiUrl}`);
  }
  return apiUrl;
}

export const API_URL = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__);

import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';

/** Where the refresh token lives between launches. */
export const sessionKeeper = {
  headers: {} as Record<string, string>,
  read: async () => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  keep: (token: string | undefined) =>
    token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY),
};

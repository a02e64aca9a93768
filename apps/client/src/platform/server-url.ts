const address = process.env.EXPO_PUBLIC_SERVER_URL;
if (!address)
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address and build again.");

export const serverUrl = address.replace(/\/+$/, '');

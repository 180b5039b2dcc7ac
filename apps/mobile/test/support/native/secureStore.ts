export const secureValues = new Map<string, string | Error>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export async function getItemAsync(key: string) {
  const value = secureValues.get(key);
  if (value instanceof Error) throw value;
  return value ?? null;
}
export const setItemAsync = async (key: string, value: string) => void secureValues.set(key, value);
export const deleteItemAsync = async (key: string) => void secureValues.delete(key);

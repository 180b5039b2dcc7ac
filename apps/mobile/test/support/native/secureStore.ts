export const secureValues = new Map<string, string>();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = async (key: string) => secureValues.get(key) ?? null;
export const setItemAsync = async (key: string, value: string) => void secureValues.set(key, value);
export const deleteItemAsync = async (key: string) => void secureValues.delete(key);

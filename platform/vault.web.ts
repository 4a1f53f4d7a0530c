import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain. Storage that it blocks stays blocked, so that
// counts as empty and the id lasts for this visit.
export function readSecret(key: string): Promise<string | null> {
	return AsyncStorage.getItem(key).catch(() => null);
}

export function writeSecret(key: string, value: string): Promise<void> {
	return AsyncStorage.setItem(key, value);
}

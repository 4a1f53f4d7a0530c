import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Persister } from "@tanstack/react-query-persist-client";

const OPTIONS = {
	storage: AsyncStorage,
	key: "coatcheck.cache",
	throttleTime: 0,
};

/** After the clock goes back, the library's persister stops writing, so we make a new one. */
export function createPersister(): Persister {
	let persister = createAsyncStoragePersister(OPTIONS);
	let lastWriteAt = 0;
	return {
		...persister,
		persistClient(client) {
			if (Date.now() < lastWriteAt)
				persister = createAsyncStoragePersister(OPTIONS);
			lastWriteAt = Date.now();
			return persister.persistClient(client);
		},
	};
}

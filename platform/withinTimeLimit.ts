import { REQUEST_TIMEOUT_MS } from "@coatcheck/core/api/lookups";
import withTimeout from "p-timeout";

/** For native calls that use the network and have no limit of their own. */
export function withinTimeLimit<Value>(call: Promise<Value>): Promise<Value> {
	return withTimeout(call, { milliseconds: REQUEST_TIMEOUT_MS });
}

import type { Identity } from "@/services/Identity";
import { ApiError, errorReplySchema } from "@coatcheck/core/api/errors";
import { INSTALL_ID_HEADER } from "@coatcheck/core/api/installs";
import { REQUEST_TIMEOUT_MS } from "@coatcheck/core/api/lookups";
import { create, type AxiosError, type AxiosInstance } from "axios";

export function createHttpClient(
	baseURL: string,
	identity: Identity,
): AxiosInstance {
	const http = create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
	http.interceptors.request.use(async (request) => {
		request.headers[INSTALL_ID_HEADER] ??= await identity.getInstallId();
		return request;
	});
	http.interceptors.response.use(null, (error: AxiosError) => {
		// Only our own error body is a refusal; a Wi-Fi portal's 403 is not.
		const refusal = errorReplySchema.safeParse(error.response?.data).data
			?.error;
		throw refusal && error.response
			? new ApiError(error.response.status, refusal.code, refusal.message)
			: error;
	});
	return http;
}

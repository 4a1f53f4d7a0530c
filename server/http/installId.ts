import { ApiError } from "@coatcheck/core/api/errors";
import {
	INSTALL_ID_HEADER,
	installIdSchema,
	UNKNOWN_INSTALL,
} from "@coatcheck/core/api/installs";
import type { Request } from "express";

export function readInstallId(request: Request): string {
	const parsed = installIdSchema.safeParse(request.get(INSTALL_ID_HEADER));
	if (parsed.success) return parsed.data;
	throw new ApiError(
		401,
		"no_install_id",
		`${INSTALL_ID_HEADER}: Expected the install's UUID`,
	);
}

export function refuseUnknownInstall(): never {
	throw new ApiError(404, UNKNOWN_INSTALL, "Register this install first");
}

/** The caller's id, provided that it is the one that the path or body names. */
export function readOwnInstallId(request: Request, namedId: string): string {
	const installId = readInstallId(request);
	if (namedId.toLowerCase() === installId) return installId;
	throw new ApiError(
		403,
		"wrong_install",
		`${INSTALL_ID_HEADER}: Does not match the install named`,
	);
}

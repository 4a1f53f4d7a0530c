import { ValueRow } from "@/components/ui/ValueRow";
import { useMayUse } from "@/hooks/useAccess";
import type { PushPermission } from "@/services/PushChannel";
import { usePushStatus } from "@/stores/push";
import { router } from "expo-router";
import type { ReactNode } from "react";

const PERMISSION_NAMES: Record<PushPermission, string> = {
	granted: "Allowed",
	notAsked: "Off",
	refused: "Blocked",
	unsupported: "In the phone app",
};

export function NotificationsRow(): ReactNode {
	const permission = usePushStatus((status) => status.permission ?? "notAsked");
	const needsPlus = !useMayUse("alerts") && permission !== "unsupported";
	return (
		<ValueRow
			label="Notifications"
			value={needsPlus ? "Part of Plus" : PERMISSION_NAMES[permission]}
			onPress={() => router.push("/settings/notifications")}
		/>
	);
}

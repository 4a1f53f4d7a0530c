import { Page } from "@/components/frame/Page";
import { LocationRow } from "@/components/location/LocationRow";
import { NotificationsRow } from "@/components/notifications/NotificationsRow";
import { PlanRow } from "@/components/plus/PlanRow";
import { DisplayRows } from "@/components/settings/DisplayRows";
import { Label } from "@/components/ui/Label";
import { ValueRow } from "@/components/ui/ValueRow";
import Constants from "expo-constants";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";

export default memo(function SettingsScreen(): ReactNode {
	return (
		<Page title="Settings">
			<PlanRow />
			<NotificationsRow />
			<LocationRow />
			<DisplayRows />
			<ValueRow label="Data sources" onPress={() => router.push("/sources")} />
			<ValueRow label="Privacy" onPress={() => router.push("/privacy")} />
			<ValueRow label="Terms" onPress={() => router.push("/terms")} />
			<ValueRow
				label="Delete all data"
				onPress={() => router.push("/settings/delete")}
			/>
			<Label size="caption" tone="grey">
				Coatcheck {Constants.expoConfig?.version}
			</Label>
		</Page>
	);
});

import { openPaywall } from "@/components/plus/paywallLink";
import { Icon } from "@/components/ui/Icon";
import { Label } from "@/components/ui/Label";
import { Touchable } from "@/components/ui/Touchable";
import { useSettings } from "@/stores/settings";
import { toNotificationForm } from "@coatcheck/core/prefs/notificationForm";
import { DEFAULT_NOTIFICATION_PREFS } from "@coatcheck/core/prefs/notifications";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FIELD_LABELS } from "./fieldLabels";

/** The schedule that the preview runs on. Changing it takes Plus. */
export function PreviewSchedule(): ReactNode {
	const clock = useSettings((settings) => settings.clock);
	const times = toNotificationForm(DEFAULT_NOTIFICATION_PREFS, clock);
	const rows = [
		[FIELD_LABELS.morningTime, times.morningTime],
		[FIELD_LABELS.afternoonTime, times.afternoonTime],
		[FIELD_LABELS.quietHours, "Off"],
		[FIELD_LABELS.skipRoutine, "Off"],
	];
	return rows.map(([label, value]) => (
		<Touchable
			key={label}
			role="button"
			label={`${label}: ${value}. Plus can change this`}
			onPress={openPaywall}
			style={styles.row}
		>
			<View style={styles.words}>
				<Label tone="grey">{label}</Label>
				<Label size="verdict">{value}</Label>
			</View>
			<Label tone="grey">Plus</Label>
			<Icon name="lock-outline" size={18} tone="grey" />
		</Touchable>
	));
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 6 },
	words: { flex: 1 },
});

import { Icon } from "@/components/ui/Icon";
import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import type { NotificationForm } from "@coatcheck/core/prefs/notificationForm";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

export function getErrorId(name: keyof NotificationForm): string {
	return `${name}-error`;
}

export function FieldError({
	name,
}: {
	name: keyof NotificationForm;
}): ReactNode {
	const { textScale } = useTheme();
	const message = useFormState<NotificationForm>().errors[name]?.message;
	if (!message) return null;
	return (
		<View
			role="alert"
			aria-live="polite"
			id={getErrorId(name)}
			style={styles.error}
		>
			<View style={[styles.firstLine, { height: 20 * textScale }]}>
				<Icon name="error" size={20} />
			</View>
			<Label>{message}</Label>
		</View>
	);
}

const styles = StyleSheet.create({
	error: { flexDirection: "row", gap: 8, paddingTop: 8 },
	firstLine: { justifyContent: "center" },
});

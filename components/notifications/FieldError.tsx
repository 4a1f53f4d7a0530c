import { Icon } from "@/components/ui/Icon";
import { Label } from "@/components/ui/Label";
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
	const message = useFormState<NotificationForm>().errors[name]?.message;
	if (!message) return null;
	return (
		<View
			role="alert"
			aria-live="polite"
			id={getErrorId(name)}
			style={styles.error}
		>
			<Icon name="error" size={20} />
			<Label>{message}</Label>
		</View>
	);
}

const styles = StyleSheet.create({
	error: { flexDirection: "row", gap: 8, paddingTop: 8 },
});

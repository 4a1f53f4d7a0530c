import { IconLabel } from "@/components/ui/IconLabel";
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
			<IconLabel icon="error" gap={8}>
				{message}
			</IconLabel>
		</View>
	);
}

const styles = StyleSheet.create({
	error: { paddingTop: 8 },
});

import { useTheme } from "@/components/ui/theme";
import { ValueRow } from "@/components/ui/ValueRow";
import { formatMinutes, readMinutes } from "@coatcheck/core/prefs/typedTime";
import DateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { PickerSheet } from "./PickerSheet";
import type { TimeInputProps } from "./TimeInputProps";

/** The phone's own picker: a dialog on Android, wheels in a sheet on iOS. */
export function TimeInput({
	label,
	text,
	clock,
	disabled,
	onChange,
	onFinish,
}: TimeInputProps): ReactNode {
	const { isDark } = useTheme();
	const [isOpen, setIsOpen] = useState(false);
	// Pickers want a date. On this one no zone's clocks skipped an hour.
	const value = new Date(2021, 0, 15, 0, readMinutes(text, clock) ?? 0);

	function handlePick(_event: unknown, time: Date): void {
		onChange(formatMinutes(time.getHours() * 60 + time.getMinutes(), clock));
		onFinish();
	}

	const picker = { mode: "time", value, onValueChange: handlePick } as const;

	function handleOpen(): void {
		if (Platform.OS === "android")
			DateTimePickerAndroid.open({ ...picker, is24Hour: clock === "24h" });
		else setIsOpen(true);
	}

	return (
		<>
			<ValueRow
				label={label}
				value={text}
				disabled={disabled}
				onPress={handleOpen}
			/>
			{isOpen && (
				<PickerSheet title={label} onClose={() => setIsOpen(false)}>
					<DateTimePicker
						{...picker}
						display="spinner"
						themeVariant={isDark ? "dark" : "light"}
						// iOS takes the clock from a locale.
						locale={clock === "24h" ? "en-GB" : "en-US"}
					/>
				</PickerSheet>
			)}
		</>
	);
}

import { Label } from "@/components/ui/Label";
import { Toggle } from "@/components/ui/Toggle";
import { useNotificationPrefs, useSettings } from "@/stores/settings";
import { formatTimeOfDay } from "@coatcheck/core/format/time";
import type { NotificationForm } from "@coatcheck/core/prefs/notificationForm";
import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FieldError, getErrorId } from "./FieldError";
import { FIELD_LABELS } from "./fieldLabels";
import { TimeInput } from "./TimeInput";

const SUMMARY_FIELDS = ["morningTime", "afternoonTime"] as const;
const QUIET_FIELDS = ["quietStart", "quietEnd"] as const;
const USUAL_QUIET_HOURS = { quietStart: "22:00", quietEnd: "07:00" };

interface FieldsProps {
	disabled: boolean;
}

/** The part of the form that takes Plus. */
export function ScheduleFields({ disabled }: FieldsProps): ReactNode {
	const { field } = useController<NotificationForm, "skipRoutine">({
		name: "skipRoutine",
	});
	return (
		<>
			{SUMMARY_FIELDS.map((name) => (
				<View key={name}>
					<TimeField name={name} disabled={disabled} />
					<FieldError name={name} />
				</View>
			))}
			<QuietHours disabled={disabled} />
			<View>
				<Toggle
					label={FIELD_LABELS.skipRoutine}
					isOn={field.value}
					disabled={disabled}
					onChange={field.onChange}
				/>
				<Label tone="grey">Sends none when the day looks like the last.</Label>
			</View>
		</>
	);
}

function QuietHours({ disabled }: FieldsProps): ReactNode {
	const { control, setValue, trigger } = useFormContext<NotificationForm>();
	const isOn = useWatch({ control, name: "quietStart" }) !== null;
	const saved = useNotificationPrefs();
	const clock = useSettings((settings) => settings.clock);

	function handleToggle(isWanted: boolean): void {
		for (const name of QUIET_FIELDS) {
			const time = saved[name] ?? USUAL_QUIET_HOURS[name];
			setValue(name, isWanted ? formatTimeOfDay(time, clock) : null, {
				shouldDirty: true,
			});
		}
		void trigger();
	}

	return (
		<>
			{/* No wider than its words, so that the down arrow leads to From. */}
			<View style={styles.row}>
				<Toggle
					label={FIELD_LABELS.quietHours}
					isOn={isOn}
					disabled={disabled}
					onChange={handleToggle}
				/>
			</View>
			{isOn && (
				<View role="group" aria-label={FIELD_LABELS.quietHours}>
					<View style={styles.row}>
						{QUIET_FIELDS.map((name) => (
							<TimeField key={name} name={name} disabled={disabled} />
						))}
					</View>
					{QUIET_FIELDS.map((name) => (
						<FieldError key={name} name={name} />
					))}
				</View>
			)}
		</>
	);
}

interface TimeFieldProps extends FieldsProps {
	name: (typeof SUMMARY_FIELDS | typeof QUIET_FIELDS)[number];
}

function TimeField({ name, disabled }: TimeFieldProps): ReactNode {
	const { control, trigger } = useFormContext<NotificationForm>();
	const { field, fieldState } = useController({ control, name });
	const clock = useSettings((settings) => settings.clock);
	return (
		<TimeInput
			label={FIELD_LABELS[name]}
			text={field.value ?? ""}
			clock={clock}
			errorId={fieldState.invalid ? getErrorId(name) : undefined}
			disabled={disabled}
			onChange={field.onChange}
			// One time can put another in the wrong, so all are checked.
			onFinish={() => trigger()}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 22 },
});

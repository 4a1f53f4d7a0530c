import { Page } from "@/components/frame/Page";
import { Question } from "@/components/frame/Question";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { Toggle } from "@/components/ui/Toggle";
import { useMayUse } from "@/hooks/useAccess";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useIsPushAllowed } from "@/stores/push";
import { useNotificationPrefs, useSettings } from "@/stores/settings";
import {
	createNotificationFormSchema,
	toNotificationForm,
} from "@coatcheck/core/prefs/notificationForm";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useController, useForm } from "react-hook-form";
import { FIELD_LABELS } from "./fieldLabels";
import { PlanNotice } from "./PlanNotice";
import { PreviewSchedule } from "./PreviewSchedule";
import { PushNotice } from "./PushNotice";
import { ScheduleFields } from "./ScheduleFields";

export function NotificationsForm(): ReactNode {
	const clock = useSettings((settings) => settings.clock);
	const mayAlert = useMayUse("alerts");
	const maySchedule = useMayUse("customSchedule");
	const canAlert = useIsPushAllowed() && mayAlert;
	const form = useForm({
		defaultValues: toNotificationForm(useNotificationPrefs(), clock),
		resolver: zodResolver(createNotificationFormSchema(clock)),
	});
	const { field: alerts } = useController({
		control: form.control,
		name: "changeAlertsEnabled",
	});
	const { isDirty, isSubmitted, errors } = form.formState;
	const isRefused = isSubmitted && Object.keys(errors).length > 0;
	const guard = useLeaveGuard(isDirty && mayAlert);

	const handleSave = form.handleSubmit((prefs) => {
		useNotificationPrefs.setState(prefs);
		guard.leave();
	});

	if (guard.isAsking) {
		return (
			<Question
				question="Discard your changes?"
				yes={{ label: "Discard", onPress: guard.leave }}
				no={{ label: "Keep editing", onPress: guard.stay }}
			>
				<Label tone="grey">Your notification settings aren’t saved yet.</Label>
			</Question>
		);
	}
	const foot = (
		<>
			{isRefused && <Notice text="Not saved. Check the times above." />}
			<Button isSolid label="Save" disabled={!mayAlert} onPress={handleSave} />
		</>
	);
	return (
		<FormProvider {...form}>
			<Page title="Notifications" exit="back" gap={26} foot={foot}>
				<PlanNotice />
				{mayAlert && <PushNotice />}
				<Toggle
					label={FIELD_LABELS.changeAlertsEnabled}
					isOn={canAlert && alerts.value}
					disabled={!canAlert}
					onChange={alerts.onChange}
				/>
				{mayAlert && !maySchedule ? (
					<PreviewSchedule />
				) : (
					<ScheduleFields disabled={!maySchedule} />
				)}
				<Label tone="grey">
					Times are local to each place. Nothing makes a sound at night.
				</Label>
			</Page>
		</FormProvider>
	);
}

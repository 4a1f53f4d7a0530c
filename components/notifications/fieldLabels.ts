export const FIELD_LABELS = {
	changeAlertsEnabled: "Change alerts",
	morningTime: "Morning summary",
	afternoonTime: "Afternoon summary",
	quietHours: "Quiet hours",
	quietStart: "From",
	quietEnd: "Until",
	skipRoutine: "Skip routine summaries",
};

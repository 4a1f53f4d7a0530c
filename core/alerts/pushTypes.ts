export const PUSH_TYPES = [
	"summaryMorning",
	"summaryAfternoon",
	"change",
] as const;
export type PushType = (typeof PUSH_TYPES)[number];
export type SummaryType = Exclude<PushType, "change">;

export interface PushText {
	title: string;
	body: string;
}

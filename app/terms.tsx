import { Article, type Passage } from "@/components/frame/Article";
import type { ReactNode } from "react";

const PASSAGES: Passage[] = [
	{
		title: "Everyday advice only",
		text: "You use this weather guidance at your sole risk. Weather data may not be accurate. Coatcheck is not for emergencies or for decisions that lives depend on: follow your local authorities.",
	},
	{
		title: "What is free",
		text: "The four answers for your current place are free. Alerts and one widget are included for 3 days from the first launch.",
	},
	{
		title: "Plus",
		text: "Plus is a monthly or yearly subscription, charged to your App Store or Google Play account at the price shown before you buy. It renews automatically unless you cancel in that account at least 24 hours before the period ends. The store handles refunds.",
	},
	{
		title: "Alerts",
		text: "Notifications depend on your device, its network and its push service, so one may come late or not at all.",
	},
];

export default function TermsScreen(): ReactNode {
	return <Article title="Terms" passages={PASSAGES} />;
}

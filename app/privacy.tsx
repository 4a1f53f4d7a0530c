import { Article, type Passage } from "@/components/frame/Article";
import type { ReactNode } from "react";

const PASSAGES: Passage[] = [
	{
		title: "No account, no tracking",
		text: "Coatcheck has no sign-in, advertising or analytics. Our server knows this copy of the app only by a random id.",
	},
	{
		title: "Your location",
		text: "It is rounded to about a kilometre before it leaves this device. Our server uses it to name the town, get the weather and air quality, and send your alerts. It keeps your latest position and no history.",
	},
	{
		title: "Apple",
		text: "The weather comes from Apple, which gets the rounded position and never your id. An iPhone or iPad asks Apple directly; other devices ask through our server.",
	},
	{
		title: "What our server keeps",
		text: "Your places, units and notification settings, the kind of device, its notification token, when you first opened the app, and which alerts it sent lately. With Plus, also the store's reference to your purchase. We never see payment details.",
	},
	{
		title: "Notifications",
		text: "They travel through Apple's or Google's push service, and carry the place's name and its weather.",
	},
	{
		title: "Searches",
		text: "What you type in place search goes to our server to find the town. It is not stored or logged.",
	},
	{
		title: "Deleting it",
		text: "Delete all data, in Settings, removes your places and settings from this device and everything about it from our server.",
	},
];

export default function PrivacyScreen(): ReactNode {
	return <Article title="Privacy" passages={PASSAGES} />;
}

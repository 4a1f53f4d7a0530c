import { ValueRow } from "@/components/ui/ValueRow";
import { useSettings } from "@/stores/settings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { getChoices, SETTING_NAMES } from "./settingChoices";

export function DisplayRows(): ReactNode {
	const settings = useSettings();
	return SETTING_NAMES.map((name) => {
		const { title, labels } = getChoices(name);
		return (
			<ValueRow
				key={name}
				label={title}
				value={labels[settings[name]]}
				onPress={() => router.push(`/settings/${name}`)}
			/>
		);
	});
}

import { ValueRow } from "@/components/ui/ValueRow";
import { useLocationStatus } from "@/stores/location";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { LOCATION_WORDS } from "./locationWords";

export function LocationRow(): ReactNode {
	const value = useLocationStatus(({ state }) => LOCATION_WORDS[state].name);
	return (
		<ValueRow
			label="Location"
			value={value}
			onPress={() => router.push("/settings/location")}
		/>
	);
}

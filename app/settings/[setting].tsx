import { goBack } from "@/components/frame/goBack";
import { Page } from "@/components/frame/Page";
import {
	getChoices,
	SETTING_NAMES,
} from "@/components/settings/settingChoices";
import { Choice } from "@/components/ui/Choice";
import { Label } from "@/components/ui/Label";
import { useSettings } from "@/stores/settings";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export default function SettingChoiceScreen(): ReactNode {
	const { setting } = useLocalSearchParams();
	const settings = useSettings();
	const name = SETTING_NAMES.find((each) => each === setting);
	if (!name) return <Redirect href="/settings" />;

	const { title, labels, note } = getChoices(name);
	const handleChoose = (value: string): void => {
		useSettings.setState({ [name]: value });
		goBack();
	};

	return (
		<Page title={title} exit="back">
			<View role="radiogroup" aria-label={title} style={styles.choices}>
				{Object.entries(labels).map(([value, label]) => (
					<Choice
						key={value}
						label={label}
						isChosen={value === settings[name]}
						onPress={() => handleChoose(value)}
					/>
				))}
			</View>
			{note && <Label tone="grey">{note}</Label>}
		</Page>
	);
}

const styles = StyleSheet.create({
	choices: { gap: 16 },
});

import { goBack } from "@/components/frame/goBack";
import { Page } from "@/components/frame/Page";
import { Benefits } from "@/components/plus/Benefits";
import { Offers } from "@/components/plus/Offers";
import { Notice } from "@/components/ui/Notice";
import { TextLink } from "@/components/ui/TextLink";
import { useAccess } from "@/hooks/useAccess";
import { useServices } from "@/hooks/useServices";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Anyone can write a link, so `next` must stay inside the app. */
const OWN_PATH = /^(\/[\w-]+)+$/;

export default function PaywallScreen(): ReactNode {
	const { billing } = useServices();
	const { isPlus } = useAccess();
	const { next } = useLocalSearchParams();

	useFocusEffect(
		useCallback(() => {
			if (!isPlus) return;
			if (typeof next === "string" && OWN_PATH.test(next)) router.replace(next);
			else goBack();
		}, [isPlus, next]),
	);

	return (
		<Page exit="close" gap={16}>
			<Benefits />
			{billing ? (
				<Offers billing={billing} />
			) : (
				<Notice text="Plus is sold in the phone app, for iPhone, iPad and Android. It works there, not in a browser." />
			)}
			<View style={styles.legal}>
				<TextLink
					label="Terms"
					size="caption"
					tone="grey"
					onPress={() => router.push("/terms")}
				/>
				<TextLink
					label="Privacy"
					size="caption"
					tone="grey"
					onPress={() => router.push("/privacy")}
				/>
			</View>
		</Page>
	);
}

const styles = StyleSheet.create({
	legal: { flexDirection: "row", justifyContent: "center", gap: 16 },
});

import { goBack } from "@/components/frame/goBack";
import { Question } from "@/components/frame/Question";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { useServices } from "@/hooks/useServices";
import { deleteAllData } from "@/runtime/deleteAllData";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

export default function DeleteAllDataScreen(): ReactNode {
	const services = useServices();
	const deletion = useMutation({
		mutationFn: () => deleteAllData(services),
		onSuccess: () => router.dismissTo("/"),
		networkMode: "always",
	});
	return (
		<Question
			question="Delete all data?"
			yes={{
				label: "Delete",
				disabled: deletion.isPending,
				onPress: deletion.mutate,
			}}
			no={{ label: "Keep my data", onPress: goBack }}
		>
			<Section title="What goes" size="title">
				<Label tone="grey">
					Your places, settings, saved forecasts and widget data, and all that
					our server holds for this device. If you are offline, the server’s
					copy goes when Coatcheck is next online. This can’t be undone.
				</Label>
			</Section>
			<Section title="What stays" size="title">
				<Label tone="grey">
					The date you first opened Coatcheck, so the preview doesn’t start
					again, and any purchase of Plus. A subscription is cancelled in your
					store account, not here.
				</Label>
			</Section>
			{deletion.isError && (
				<Notice text="Nothing was deleted: this device's secure storage didn't answer. Please try again." />
			)}
		</Question>
	);
}

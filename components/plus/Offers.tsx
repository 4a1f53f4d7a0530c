import { Button } from "@/components/ui/Button";
import { Choice } from "@/components/ui/Choice";
import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { useTheme } from "@/components/ui/theme";
import { usePurchase } from "@/hooks/usePurchase";
import type { Billing, Product } from "@/services/Billing";
import type { Period } from "@coatcheck/core/plus/entitlement";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const PERIODS: Record<Period, { name: string; length: string }> = {
	yearly: { name: "Yearly", length: "year" },
	monthly: { name: "Monthly", length: "month" },
};

export function Offers({ billing }: { billing: Billing }): ReactNode {
	const { isWide } = useTheme();
	const { buy, restore, isBusy, message } = usePurchase(billing);
	const {
		data = [],
		isFetching,
		refetch,
	} = useQuery({
		queryKey: ["products"],
		queryFn: () => billing.getProducts(),
		networkMode: "always",
		// Prices and offers are the store's word of the moment.
		gcTime: 0,
	});
	const products = Object.keys(PERIODS).flatMap((period) =>
		data.filter((product) => product.period === period),
	);
	const [chosenId, setChosenId] = useState<string>();
	const chosen = products.find(({ id }) => id === chosenId) ?? products[0];

	return (
		<>
			<View style={isWide ? styles.spaced : styles.filling}>
				{chosen ? (
					<View role="radiogroup" aria-label="Plan" style={styles.choices}>
						{products.map(({ id, period, priceString, offer }) => (
							<Choice
								key={id}
								label={`${PERIODS[period].name}, ${priceString}`}
								note={offer}
								isChosen={id === chosen.id}
								onPress={() => setChosenId(id)}
							/>
						))}
					</View>
				) : isFetching ? (
					<Label role="status" tone="grey">
						Asking the store for prices…
					</Label>
				) : (
					<Notice
						text="We couldn't get prices from the store."
						action={{ label: "Retry", onPress: refetch }}
					/>
				)}
			</View>
			{message && <Notice text={message} />}
			<View style={styles.actions}>
				{chosen && (
					<Button
						isSolid
						label="Buy"
						disabled={isBusy}
						onPress={() => buy(chosen.id)}
					/>
				)}
				<Button label="Restore" disabled={isBusy} onPress={restore} />
				{chosen && (
					<Label size="caption" tone="grey" isCentered>
						{describeRenewal(chosen)}
					</Label>
				)}
			</View>
		</>
	);
}

function describeRenewal({ period, priceString, offer }: Product): string {
	const price = `${offer ? `${offer}, then ` : ""}${priceString} a ${PERIODS[period].length}.`;
	return `${price} Renews automatically until you cancel in your store account. Today's answers stay free without Plus.`;
}

const styles = StyleSheet.create({
	spaced: { marginBottom: 20 },
	filling: { flexGrow: 1 },
	choices: { gap: 20 },
	actions: { gap: 8 },
});

import { Label } from "@/components/ui/Label";
import { Section } from "@/components/ui/Section";
import { TextLink } from "@/components/ui/TextLink";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Page } from "./Page";

export interface Passage {
	title: string;
	text: string;
	link?: { label: string; url: string };
}

interface ArticleProps {
	title: string;
	passages: Passage[];
}

/** A page that is only read. */
export function Article({ title, passages }: ArticleProps): ReactNode {
	return (
		<Page title={title} exit="back" gap={26}>
			{passages.map(({ title: heading, text, link }) => (
				<Section key={heading} title={heading} size="title">
					<Label tone="grey">{text}</Label>
					{link && (
						<TextLink
							isFlush
							label={link.label}
							onPress={() => Linking.openURL(link.url)}
						/>
					)}
				</Section>
			))}
		</Page>
	);
}

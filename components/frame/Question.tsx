import { Button, type Action } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import type { PropsWithChildren, ReactNode } from "react";
import { Page } from "./Page";

interface QuestionProps extends PropsWithChildren {
	question: string;
	yes: Action;
	/** Also what Back does. */
	no: Action;
}

/** A page that asks before something is lost. */
export function Question({
	question,
	yes,
	no,
	children,
}: QuestionProps): ReactNode {
	// The safe answer stands first, where the second half of a double tap lands.
	const answers = (
		<>
			<Button isSolid {...no} />
			<Button {...yes} />
		</>
	);
	return (
		<Page exit="back" onExit={no.onPress} foot={answers}>
			<Heading>{question}</Heading>
			{children}
		</Page>
	);
}

import { Button, type Action } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import {
	useEffect,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from "react";
import { Page } from "./Page";

const DOUBLE_TAP_MS = 500;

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
	// The second half of a double tap on the page before must not say yes.
	const [isRead, setIsRead] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setIsRead(true), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, []);

	const answers = (
		<>
			<Button isSolid {...no} />
			<Button {...yes} disabled={yes.disabled || !isRead} />
		</>
	);
	return (
		<Page exit="back" onExit={no.onPress} foot={answers}>
			<Heading>{question}</Heading>
			{children}
		</Page>
	);
}

import { goBack } from "@/components/frame/goBack";
import { router, useNavigation } from "expo-router";
import {
	usePreventRemove,
	type NavigationAction,
} from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

interface LeaveGuard {
	/** The user tried to leave, and has yet to say whether to. */
	isAsking: boolean;
	stay(): void;
	/** Goes on to where the user was heading, or else back. */
	leave(): void;
}

/** A browser has changed its address by the time that we hear of it. */
function isBrowserBack({ type }: NavigationAction): boolean {
	return Platform.OS === "web" && type === "RESET";
}

/** Holds a screen while it has unsaved changes, whichever way it is left. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
	const navigation = useNavigation();
	const [held, setHeld] = useState<NavigationAction | null>(null);
	const [isLeaving, setIsLeaving] = useState(false);
	const isGuarding = hasChanges && !isLeaving;

	usePreventRemove(isGuarding, ({ data: { action } }) => {
		// A widget's link lies on top of us, and would hide the question.
		if (!navigation.isFocused()) router.back();
		if (isBrowserBack(action)) window.history.forward();
		// Back from the question is an answer too.
		setHeld(held ? null : action);
	});

	useEffect(() => {
		if (!isLeaving) return;
		if (held && !isBrowserBack(held)) navigation.dispatch(held);
		else goBack();
	}, [isLeaving, held, navigation]);

	useEffect(() => {
		if (!isGuarding || Platform.OS !== "web") return;
		const ask = (event: Event): void => event.preventDefault();
		window.addEventListener("beforeunload", ask);
		return () => window.removeEventListener("beforeunload", ask);
	}, [isGuarding]);

	return {
		isAsking: held !== null,
		stay: () => setHeld(null),
		leave: () => setIsLeaving(true),
	};
}

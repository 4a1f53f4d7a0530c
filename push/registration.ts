import type { PushChannel } from "@/services/PushChannel";
import { useInstall } from "@/stores/install";
import { usePushChoices, usePushStatus } from "@/stores/push";
import { whenRestored } from "@/stores/savedStore";

/** Reads the permission and brings the token in line with it. Never rejects. */
export async function checkPush(push: PushChannel): Promise<void> {
	await whenRestored(usePushChoices);
	try {
		const answer = await push.getPermission();
		const permission =
			answer === "granted" && usePushChoices.getState().isDeclined
				? "notAsked"
				: answer;
		usePushStatus.setState({ permission, hasFailed: false });
		keepToken(permission === "granted" ? await push.register() : null);
	} catch {
		// The last token most likely still works, so it stays.
		usePushStatus.setState({ hasFailed: !useInstall.getState().pushToken });
	}
}

/** A token can arrive after the permission, or all data, has gone. */
export function keepToken(token: string | null): void {
	const install = useInstall.getState();
	const isWanted =
		install.isOnboarded && usePushStatus.getState().permission === "granted";
	const pushToken = isWanted ? token : null;
	if (pushToken === install.pushToken) return;
	useInstall.setState({ pushToken });
	usePushStatus.setState({ hasFailed: false });
}

/** "Allow". Resolves once the user has answered; the token follows. */
export async function askForPush(push: PushChannel): Promise<void> {
	usePushChoices.setState({ isDeclined: false });
	await Promise.allSettled([push.requestPermission()]);
	void checkPush(push);
}

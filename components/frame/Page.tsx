import { Notice } from "@/components/ui/Notice";
import { useTheme } from "@/components/ui/theme";
import { useStorageHealth } from "@/stores/storageHealth";
import {
	createContext,
	use,
	type PropsWithChildren,
	type ReactNode,
} from "react";
import {
	KeyboardAvoidingView,
	Platform,
	StyleSheet,
	useWindowDimensions,
	View,
	type ScrollViewProps,
	type ViewStyle,
} from "react-native";
import { SafeAreaView, type Edges } from "react-native-safe-area-context";
import { PageHeader, type PageHeaderProps } from "./PageHeader";
import { ScrollArea } from "./ScrollArea";

const COLUMN_WIDTH = 560;
/** Under this, at the usual text size, a pinned foot would leave little to scroll. */
const LEAST_PINNING_HEIGHT = 520;

/** The screen edges that a page touches: all, unless it is a tab. */
export const PageEdges = createContext<Edges | undefined>(undefined);

/** The background, the safe area and the header. For a page that scrolls itself. */
export function PageFrame({
	children,
	...header
}: PropsWithChildren<PageHeaderProps>): ReactNode {
	const { colors } = useTheme();
	const column = useColumnStyle();
	const isUnsaved = useStorageHealth(({ unsaved }) => unsaved.length > 0);
	return (
		<SafeAreaView
			role="main"
			edges={use(PageEdges)}
			style={[styles.frame, { backgroundColor: colors.paper }]}
		>
			<PageHeader {...header} />
			{isUnsaved && (
				<View style={[column, styles.notice]}>
					<Notice text="Changes can't be saved on this device. Free some storage to keep them." />
				</View>
			)}
			{/* On iOS the scroll area makes room for the keyboard by itself. */}
			<KeyboardAvoidingView
				behavior={Platform.select({ android: "padding" })}
				style={styles.frame}
			>
				{children}
			</KeyboardAvoidingView>
		</SafeAreaView>
	);
}

/** Centres content at a readable width, inside the page's margins. */
export function useColumnStyle(columns: number = 1): ViewStyle {
	const { gutter, scale } = useTheme();
	return {
		width: "100%",
		maxWidth: COLUMN_WIDTH * columns * scale,
		alignSelf: "center",
		paddingHorizontal: gutter,
	};
}

export interface PageProps
	extends PageHeaderProps, Pick<ScrollViewProps, "refreshControl"> {
	/** The space between sections. */
	gap?: number;
	columns?: 1 | 2;
	/** The main action. A phone keeps it in sight; elsewhere it follows the sections. */
	foot?: ReactNode;
}

/** A screen: the frame around a scrolling list of sections. */
export function Page({
	gap = 22,
	columns,
	foot,
	refreshControl,
	children,
	...header
}: PropsWithChildren<PageProps>): ReactNode {
	const { isWide, scale, textScale } = useTheme();
	const { height } = useWindowDimensions();
	const column = useColumnStyle(columns);
	const isPinned = !isWide && height >= LEAST_PINNING_HEIGHT * textScale;
	return (
		<PageFrame {...header}>
			<ScrollArea
				refreshControl={refreshControl}
				contentContainerStyle={[styles.content, column, { gap: gap * scale }]}
			>
				{children}
				{foot && !isPinned && <View style={styles.foot}>{foot}</View>}
			</ScrollArea>
			{foot && isPinned && (
				<View style={[column, styles.foot, styles.pinned]}>{foot}</View>
			)}
		</PageFrame>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
	notice: { paddingBottom: 12 },
	content: { flexGrow: 1, paddingTop: 2, paddingBottom: 20 },
	foot: { gap: 8, paddingTop: 12 },
	pinned: { paddingBottom: 20 },
});

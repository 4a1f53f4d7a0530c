import { useColumnStyle } from "@/components/frame/Page";
import { Notice } from "@/components/ui/Notice";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type RemarkProps = ComponentProps<typeof Notice>;

/** A notice under a page: in sight however far it has scrolled, and moving no row. */
export function Remark(notice: RemarkProps): ReactNode {
	return (
		<View style={[useColumnStyle(), styles.remark]}>
			<Notice {...notice} />
		</View>
	);
}

const styles = StyleSheet.create({
	remark: { paddingVertical: 8 },
});

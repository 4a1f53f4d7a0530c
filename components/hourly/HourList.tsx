import { ScrollArea } from "@/components/frame/ScrollArea";
import type { HourRow } from "@coatcheck/core/hourly/rows";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import {
	createContext,
	memo,
	use,
	useCallback,
	useDeferredValue,
	type ReactNode,
} from "react";
import type { ChosenHour } from "./chosenHour";
import { HourLine } from "./HourLine";

/** Short, because a change of tab redraws every row that is drawn. */
const DRAW_DISTANCE = 100;
const NO_ANCHOR = { disabled: true };

/** No row is recycled as another, so Tab and screen readers meet them in order. */
const getOwnType = (_row: HourRow, index: number): number => index;

interface RowsProps {
	rows: HourRow[] | null;
	chosen: ChosenHour;
}

interface Ends {
	header?: ReactNode;
	footer?: ReactNode;
}

// As the list's props, these would make it measure every row whenever they change.
const EndsContext = createContext<Ends>({});
const Header = (): ReactNode => use(EndsContext).header;
const Footer = (): ReactNode => use(EndsContext).footer;

/** The page's scrolling body. On opening and on a change of tab, the header is drawn first. */
export function HourList({
	rows,
	chosen,
	header,
	footer,
}: RowsProps & Ends): ReactNode {
	const drawn = useDeferredValue(rows, null);
	const isWaiting = rows !== null && drawn === null;
	return (
		<EndsContext value={{ header, footer: !isWaiting && footer }}>
			<Rows rows={drawn} chosen={chosen} />
		</EndsContext>
	);
}

const Rows = memo(function Rows({ rows, chosen }: RowsProps): ReactNode {
	const renderRow = useCallback<ListRenderItem<HourRow>>(
		({ item }) => rows && <HourLine row={item} rows={rows} chosen={chosen} />,
		[rows, chosen],
	);
	return (
		<FlashList
			data={rows}
			renderItem={renderRow}
			getItemType={getOwnType}
			drawDistance={DRAW_DISTANCE}
			maintainVisibleContentPosition={NO_ANCHOR}
			renderScrollComponent={ScrollArea}
			ListHeaderComponent={Header}
			ListFooterComponent={Footer}
		/>
	);
});

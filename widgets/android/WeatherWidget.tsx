import type { Palette } from "@/components/ui/palette";
import type {
	WidgetEntry,
	WidgetSymbol,
	WidgetWeather,
} from "@coatcheck/core/widgets/entry";
import type { ReactElement } from "react";
import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";
import { drawSymbol } from "./drawings";

/** The names of the font files in app.config.ts. */
const TEXT_FONT = "PublicSans_400Regular";
const WEATHER_FONT = "weathericons-regular-webfont";

const LEAST_MEDIUM_WIDTH_DP = 220;
const FULL_SMALL_DP = 156;
const FULL_MEDIUM_WIDTH_DP = 276;
const LEAST_SCALE = 0.7;

const ROW = {
	flexDirection: "row",
	alignItems: "center",
	width: "match_parent",
} as const;

interface Look {
	colors: Palette;
	isMedium: boolean;
	/** Launchers' cells differ, so everything shrinks to fit a small one. */
	scale: number;
}

interface WeatherWidgetProps {
	entry: WidgetEntry;
	colors: Palette;
	width: number;
	height: number;
}

/** The library calls these components as plain functions: no hooks or fragments. */
export function WeatherWidget({
	entry: { weather, shortLine, longLine, spoken, link },
	colors,
	width,
	height,
}: WeatherWidgetProps): ReactElement {
	const isMedium = width >= LEAST_MEDIUM_WIDTH_DP;
	const fullWidth = isMedium ? FULL_MEDIUM_WIDTH_DP : FULL_SMALL_DP;
	const scale = Math.max(
		LEAST_SCALE,
		Math.min(1, width / fullWidth, height / FULL_SMALL_DP),
	);
	const look = { colors, isMedium, scale };
	return (
		<FlexWidget
			accessibilityLabel={spoken}
			clickAction="OPEN_URI"
			clickActionData={{ uri: link }}
			style={{
				width: "match_parent",
				height: "match_parent",
				padding: 16 * scale,
				borderRadius: 22,
				backgroundColor: colors.paper,
			}}
		>
			{weather ? (
				<Heading weather={weather} {...look} />
			) : (
				<Drawing symbol="coat" size={36 * scale} color={colors.ink} />
			)}
			<FlexWidget style={{ ...ROW, flex: 1 }}>
				{weather && <Conditions weather={weather} {...look} />}
			</FlexWidget>
			<TextWidget
				text={isMedium ? longLine : shortLine}
				maxLines={weather ? 2 : 3}
				truncate="END"
				style={{
					fontFamily: TEXT_FONT,
					fontSize: (isMedium ? 16 : 14) * scale,
					color: colors.ink,
				}}
			/>
		</FlexWidget>
	);
}

interface PartProps extends Look {
	weather: WidgetWeather;
}

function Heading({
	weather,
	colors,
	isMedium,
	scale,
}: PartProps): ReactElement {
	const caption = { fontFamily: TEXT_FONT, fontSize: 13 * scale };
	return (
		<FlexWidget style={ROW}>
			<FlexWidget style={{ flex: 1 }}>
				<TextWidget
					text={weather.place}
					maxLines={1}
					truncate="END"
					style={{ ...caption, color: colors.ink }}
				/>
			</FlexWidget>
			{isMedium && (
				<TextWidget
					text={weather.updated}
					style={{ ...caption, color: colors.grey, marginLeft: 8 }}
				/>
			)}
		</FlexWidget>
	);
}

function Conditions({
	weather,
	colors,
	isMedium,
	scale,
}: PartProps): ReactElement {
	const color = colors.ink;
	// "−12°" and "104°" must fit beside the widest glyph.
	const size =
		(isMedium ? 48 : 40) * scale * (weather.temp.length > 3 ? 0.8 : 1);
	return (
		<FlexWidget style={ROW}>
			<TextWidget
				text={weather.glyph}
				allowFontScaling={false}
				style={{ fontFamily: WEATHER_FONT, fontSize: size * 0.72, color }}
			/>
			<FlexWidget style={{ flex: 1, marginLeft: size * 0.2 }}>
				<TextWidget
					text={weather.temp}
					maxLines={1}
					allowFontScaling={false}
					style={{ fontFamily: TEXT_FONT, fontSize: size, color }}
				/>
			</FlexWidget>
			{isMedium &&
				weather.symbols.map((symbol) => (
					<Drawing
						key={symbol}
						symbol={symbol}
						size={46 * scale}
						color={color}
					/>
				))}
		</FlexWidget>
	);
}

interface DrawingProps {
	symbol: WidgetSymbol;
	size: number;
	color: string;
}

function Drawing({ symbol, size, color }: DrawingProps): ReactElement {
	return (
		<SvgWidget
			svg={drawSymbol(symbol, color)}
			style={{ width: size, height: size }}
		/>
	);
}

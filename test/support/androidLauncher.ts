import { vi } from "vitest";
import { launchHeadless } from "./headlessApp";

const listWords = ({ props, children = [] }) => [
	...(/\w/.test(props.text ?? "") ? [props.text] : []),
	...children.flatMap(listWords),
];

/** Plays the launcher behind react-native-android-widget's own JavaScript. */
export async function launchAndroid(stores) {
	const app = await launchHeadless(stores);
	const placed = new Map();
	const drawn = new Map();
	const registered = {};
	const native = {
		getWidgetInfo: async (name) =>
			[...placed.values()].filter(({ widgetName }) => widgetName === name),
		drawWidgetById: (trees, _name, widgetId) => drawn.set(widgetId, trees),
		finishWidgetConfiguration: vi.fn(),
	};
	vi.doMock("react-native", () => ({
		Platform: { OS: "android" },
		NativeModules: { AndroidWidget: native },
		StyleSheet: { create: (styles) => styles },
		AppRegistry: {
			registerHeadlessTask: (_key, provide) => (registered.task = provide()),
			registerComponent: (_key, provide) => (registered.screen = provide()),
		},
	}));
	// The source that Metro bundles. The CommonJS build would get round the mock.
	vi.doMock(
		"react-native-android-widget",
		() => import("react-native-android-widget/src"),
	);
	vi.doMock("@/widgets/android/PlacePicker", () => ({
		PlacePicker: () => null,
	}));
	const { startWidgets } = await import("@/platform/widgets.android");
	const { configureWidget } = await import("@/widgets/android/handleWidgets");

	return {
		...app,
		native,
		widgets: startWidgets(app.services),
		send(widgetAction, widgetId, overrides) {
			const info = {
				widgetName: "SmallWidget",
				widgetId,
				width: 160,
				height: 160,
				...overrides,
			};
			if (widgetAction === "WIDGET_DELETED") placed.delete(widgetId);
			else placed.set(widgetId, info);
			return registered.task({ ...info, widgetAction });
		},
		configure(widgetId, choiceId) {
			const { props } = registered.screen({ widgetInfo: placed.get(widgetId) });
			return configureWidget(app.services, props, choiceId);
		},
		read(widgetId) {
			const { light, dark } = drawn.get(widgetId);
			return {
				words: listWords(light),
				spoken: light.props.accessibilityLabel,
				link: light.props.clickActionData.uri,
				grounds: [light, dark].map(({ props }) => props.backgroundColor),
			};
		},
	};
}

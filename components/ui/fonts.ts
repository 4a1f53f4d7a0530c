import publicSans from "@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { FontDisplay, loadAsync } from "expo-font";
import { Platform } from "react-native";
import weatherIcons from "weathericons/font/weathericons-regular-webfont.ttf";

const PUBLIC_SANS = "PublicSans";

export const TEXT_FONT = Platform.select({
	web: `${PUBLIC_SANS}, sans-serif`,
	default: PUBLIC_SANS,
});
export const WEATHER_FONT = "WeatherIcons";

/** Never rejects: the system's font is better than no app. */
export async function loadFonts(): Promise<void> {
	const loading = Promise.allSettled([
		loadAsync({
			// By default a browser hides words until their font arrives.
			[PUBLIC_SANS]: { uri: publicSans, display: FontDisplay.SWAP },
			[WEATHER_FONT]: weatherIcons,
			...MaterialIcons.font,
		}),
	]);
	// A browser redraws text when its font arrives; a phone does not.
	if (Platform.OS !== "web") await loading;
	// Unasked, it would fetch them too late for the first frame.
	else void Promise.allSettled([...document.fonts].map((font) => font.load()));
}

import publicSans from "@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";
import weatherIcons from "weathericons/font/weathericons-regular-webfont.ttf";

export const TEXT_FONT = "PublicSans";
export const WEATHER_FONT = "WeatherIcons";

/** Never rejects: the system's font is better than no app. */
export async function loadFonts(): Promise<void> {
	const loading = Promise.allSettled([
		loadAsync({
			[TEXT_FONT]: publicSans,
			[WEATHER_FONT]: weatherIcons,
			...MaterialIcons.font,
		}),
	]);
	// A browser redraws text when its font arrives; a phone does not.
	if (Platform.OS !== "web") await loading;
}

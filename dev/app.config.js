const { expo } = require("../app.json");

const { name, slug, version, scheme, userInterfaceStyle } = expo;
const icon = "../assets/images/icon.png";

// No native settings: this project runs in a browser or in Expo Go.
module.exports = {
	name,
	slug,
	version,
	scheme,
	userInterfaceStyle,
	icon,
	platforms: ["ios", "android", "web"],
	web: { output: "single", favicon: icon },
};

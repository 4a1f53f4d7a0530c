import "@expo/metro-runtime";
import { identity } from "@/platform/identity";
import { connectToServer } from "@/platform/server";
import { startApp } from "@/runtime/startApp";
import { devBilling } from "./app/devBilling";
import { DevFrame } from "./app/DevFrame";
import { devHttp } from "./app/devHttp";
import { devBackgroundLocator, devLocator } from "./app/devLocator";
import { devPush } from "./app/devPush";
import { readDevClock } from "./app/launch";

startApp(
	{
		...connectToServer(() => devHttp),
		now: readDevClock,
		identity,
		locator: devLocator,
		backgroundLocator: devBackgroundLocator,
		push: devPush,
		billing: devBilling,
	},
	DevFrame,
);

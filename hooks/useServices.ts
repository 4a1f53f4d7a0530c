import type { Services } from "@/services/Services";
import { createContext, use } from "react";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
	const services = use(ServicesContext);
	if (!services) throw new Error("Screens must be rendered by startApp");
	return services;
}

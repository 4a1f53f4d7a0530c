import { lazyScreen } from "@/components/frame/lazyScreen";
import { FreePlaces } from "@/components/places/FreePlaces";
import { useMayUse } from "@/hooks/useAccess";
import { memo, type ReactNode } from "react";

const PlusPlaces = lazyScreen(
	async () => (await import("@/components/places/PlusPlaces")).PlusPlaces,
);

export default memo(function PlacesScreen(): ReactNode {
	return useMayUse("savedPlaces") ? <PlusPlaces /> : <FreePlaces />;
});

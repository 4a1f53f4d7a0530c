import { TOO_MANY_PLACES } from "@coatcheck/core/places/place";

export const PLACES_FULL = `${TOO_MANY_PLACES}. Remove one first.`;

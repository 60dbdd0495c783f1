/** A phone has every screen in its bundle, so there is nothing to fetch ahead. */
export function usePreloadedScreens() {}

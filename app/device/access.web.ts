/** Browsers withhold it over plain HTTP. */
export const hasLiveCamera = 'mediaDevices' in navigator;

/** No page may open the browser's settings. */
export const openSettings = undefined;

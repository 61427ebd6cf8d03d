import { create } from 'zustand';

const BANNER_DURATION_MS = 10000;
let timeoutId;

export const usePushBanner = create(() => ({ push: null, onTap: null }));

/** Shows pushes in PushBanner, where there are no system notifications. */
export const bannerPresenter = {
    requestPermission: async () => {},
    hasPermission: async () => true,
    show(push) {
        clearTimeout(timeoutId);
        usePushBanner.setState({ push });
        timeoutId = setTimeout(() => usePushBanner.setState({ push: null }), BANNER_DURATION_MS);
    },
    listenToTaps(onTap) {
        usePushBanner.setState({ onTap });
        return () => usePushBanner.setState({ push: null, onTap: null });
    },
};

import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 720;

export default function useIsTallWindow() {
    return useWindowDimensions().height >= MIN_TALL_HEIGHT;
}

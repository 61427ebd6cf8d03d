import AppText from '../../components/ui/AppText';
import Touchable from '../../components/ui/Touchable';
import useAppTheme from '../../hooks/useAppTheme';
import { usePushBanner } from './bannerPresenter';

/** The latest push, inside the dev strip so that it neither covers nor moves the app. */
export default function PushBanner() {
    const { tw } = useAppTheme();
    const { push, onTap } = usePushBanner();

    function openPush() {
        usePushBanner.setState({ push: null });
        onTap(push.data);
    }

    return (
        push && (
            <Touchable
                role="link"
                onPress={openPush}
                style={tw`flex-3 justify-center bg-accent px-2`}
            >
                <AppText
                    variant="micro"
                    colour="onAccent"
                    numberOfLines={1}
                >{`Push: ${push.body}`}</AppText>
            </Touchable>
        )
    );
}

import { View } from 'react-native';
import { getFirstGrapheme } from '../../functions/domain/text';
import useAppTheme from '../../hooks/useAppTheme';
import StoredImage from '../media/StoredImage';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

export default function Avatar({ profile, isLarge = false }) {
    const { tw } = useAppTheme();
    return (
        <View
            aria-hidden
            style={tw`items-center justify-center overflow-hidden rounded-full bg-primarySoft ${isLarge ? 'h-18 w-18' : 'h-11 w-11'}`}
        >
            {profile?.name ? (
                <AppText
                    variant={isLarge ? 'display' : 'heading'}
                    colour="primary"
                    allowFontScaling={false}
                >
                    {getFirstGrapheme(profile.name)}
                </AppText>
            ) : (
                <Icon name="account" colour="primary" />
            )}
            {profile?.photoUrl && (
                <StoredImage url={profile.photoUrl} style={tw`absolute inset-0`} />
            )}
        </View>
    );
}

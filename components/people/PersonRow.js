import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDisplayName } from '../../helpers/people';
import useAppTheme from '../../hooks/useAppTheme';
import useProfile from '../../hooks/useProfile';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import Avatar from './Avatar';
import RatingText from './RatingText';

/** A user's avatar, name and rating (or `subtitle`), which opens their profile. */
export default function PersonRow({ userId, subtitle, isLarge, children }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const profile = useProfile(userId);
    return (
        <View style={tw`flex-row items-center gap-2`}>
            <Touchable
                aria-label={profile ? undefined : t('tabs.profile')}
                onPress={() => navigation.push('UserProfile', { userId })}
                style={tw`flex-1 flex-row items-center gap-3`}
            >
                <Avatar profile={profile} isLarge={isLarge} />
                <View style={tw`flex-1`}>
                    <AppText variant="strong" numberOfLines={2}>
                        {getDisplayName(profile)}
                    </AppText>
                    {subtitle ?? (profile && <RatingText profile={profile} />)}
                </View>
            </Touchable>
            {children}
        </View>
    );
}

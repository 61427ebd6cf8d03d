import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCompletionRate } from '../../functions/domain/workRecord';
import { formatTime } from '../../helpers/dates';
import { getDisplayName } from '../../helpers/people';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import IconText from '../ui/IconText';
import Avatar from './Avatar';
import RatingText from './RatingText';

export default function ProfileSummary({ profile }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const completionRate = getCompletionRate(profile);
    return (
        <Card>
            <View style={tw`flex-row items-center gap-4`}>
                <Avatar profile={profile} isLarge />
                <View style={tw`flex-1`}>
                    <AppText variant="heading">{getDisplayName(profile)}</AppText>
                    <RatingText profile={profile} />
                    <AppText variant="caption" colour="muted">
                        {t('people.memberSince', {
                            month: formatTime(profile.createdAt, 'monthAndYear'),
                        })}
                    </AppText>
                </View>
            </View>
            <View style={tw`flex-row flex-wrap gap-x-4 gap-y-1`}>
                <IconText
                    icon="briefcase-check-outline"
                    colour="ink"
                    label={t('people.jobsDone', { count: profile.jobsDone })}
                />
                {completionRate !== null && (
                    <IconText
                        icon="check-decagram-outline"
                        colour="ink"
                        label={t('people.completionRate', { percent: completionRate })}
                    />
                )}
                {profile.lateCancellationCount > 0 && (
                    <IconText
                        icon="alert-outline"
                        colour="danger"
                        label={t('people.lateCancellations', {
                            count: profile.lateCancellationCount,
                        })}
                    />
                )}
            </View>
            {profile.skills.length > 0 && (
                <View style={tw`flex-row flex-wrap gap-2`}>
                    {profile.skills.map((skill) => (
                        <Badge key={skill} tone="positive" label={t(`categories.${skill}`)} />
                    ))}
                </View>
            )}
        </Card>
    );
}

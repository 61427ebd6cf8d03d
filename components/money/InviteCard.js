import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REFERRAL_REWARD_CREDITS, formatInviteCode } from '../../functions/domain/inviteCode';
import { getErrorMessage } from '../../helpers/errors';
import { getPublicLink } from '../../helpers/links';
import useAppTheme from '../../hooks/useAppTheme';
import useInviteCode from '../../hooks/useInviteCode';
import useShare from '../../hooks/useShare';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

export default function InviteCard() {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const share = useShare();
    const { data: code, error, retry } = useInviteCode();
    const shareInvite = () =>
        share(
            t('referral.shareMessage', {
                code: formatInviteCode(code),
                link: getPublicLink(`invite/${code}`),
            }),
        );
    return (
        <Card>
            <ListRow
                icon="gift-outline"
                tone="attention"
                label={t('referral.title')}
                hint={t('referral.hint', { credits: REFERRAL_REWARD_CREDITS })}
            />
            {error ? (
                <Banner
                    message={getErrorMessage(error)}
                    action={{ label: t('common.retry'), onPress: retry }}
                />
            ) : (
                <View
                    style={tw`flex-row flex-wrap items-center justify-between gap-2 rounded-2xl border border-dashed border-lineStrong p-2 pl-4`}
                >
                    <AppText selectable variant="title">
                        {code && formatInviteCode(code)}
                    </AppText>
                    <Button
                        variant="secondary"
                        icon="share-variant"
                        label={t('common.share')}
                        isLoading={!code}
                        onPress={shareInvite}
                    />
                </View>
            )}
        </Card>
    );
}

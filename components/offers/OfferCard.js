import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import { formatDayAndTime } from '../../helpers/dates';
import useAppTheme from '../../hooks/useAppTheme';
import VoicePlayer from '../media/VoicePlayer';
import PersonRow from '../people/PersonRow';
import StatusBadge from '../tasks/StatusBadge';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconText from '../ui/IconText';

/** `actions` are the buttons of the reader's role. */
export default function OfferCard({ offer, actions }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    return (
        <Card>
            <PersonRow userId={offer.helperId}>
                <AppText variant="heading">{formatRupees(offer.amountPaise)}</AppText>
            </PersonRow>
            {offer.message !== '' && <AppText>{offer.message}</AppText>}
            {offer.voiceUrl && <VoicePlayer url={offer.voiceUrl} secs={offer.voiceSecs} />}
            {offer.availableAt && (
                <IconText
                    icon="calendar-clock"
                    colour="ink"
                    label={t('offers.availableAt', { time: formatDayAndTime(offer.availableAt) })}
                />
            )}
            {offer.status !== 'pending' && <StatusBadge status={offer.status} />}
            {actions && <View style={tw`flex-row flex-wrap gap-2`}>{actions}</View>}
        </Card>
    );
}

import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import useAppTheme from '../../hooks/useAppTheme';
import PersonRow from '../people/PersonRow';
import StatusBadge from '../tasks/StatusBadge';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** `actions` are the buttons of the reader's role. */
export default function OfferCard({ offer, actions }) {
    const { tw } = useAppTheme();
    return (
        <Card>
            <PersonRow userId={offer.helperId}>
                <AppText variant="heading">{formatRupees(offer.amountPaise)}</AppText>
            </PersonRow>
            {offer.message !== '' && <AppText>{offer.message}</AppText>}
            {offer.status !== 'pending' && <StatusBadge status={offer.status} />}
            {actions && <View style={tw`flex-row flex-wrap gap-2`}>{actions}</View>}
        </Card>
    );
}

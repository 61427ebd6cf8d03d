import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';

/** The one main sum of a screen. */
export default function AmountHighlight({ label, amountPaise }) {
    const { tw } = useAppTheme();
    return (
        <View
            style={tw`flex-row flex-wrap items-center justify-between gap-x-3 rounded-xl bg-accentSoft px-4 py-2.5`}
        >
            <AppText variant="label" colour="accentInk">
                {label}
            </AppText>
            <AppText variant="title">{formatRupees(amountPaise)}</AppText>
        </View>
    );
}

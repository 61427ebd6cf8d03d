import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';

export default function AmountRow({ label, amountPaise, isTotal = false }) {
    const { tw } = useAppTheme();
    return (
        <View
            accessible
            role="group"
            aria-label={`${label} ${formatRupees(amountPaise)}`}
            style={[tw`flex-row items-center gap-3`, isTotal && tw`border-t border-line pt-3`]}
        >
            <AppText variant={isTotal ? 'heading' : 'body'} style={tw`flex-1`}>
                {label}
            </AppText>
            <AppText
                variant={isTotal ? 'title' : 'strong'}
                colour={amountPaise < 0 ? 'primary' : 'ink'}
            >
                {formatRupees(amountPaise)}
            </AppText>
        </View>
    );
}

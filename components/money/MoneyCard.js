import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import { formatDay } from '../../helpers/dates';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';

/** One row of a money history. */
export default function MoneyCard({ title, amountPaise, timeMs, statusLabel, tone, onPress }) {
    const { tw } = useAppTheme();
    return (
        <Card onPress={onPress} style={tw`gap-2`}>
            <View style={tw`flex-row gap-3`}>
                <AppText variant="strong" numberOfLines={2} style={tw`flex-1`}>
                    {title}
                </AppText>
                {Boolean(amountPaise) && (
                    <AppText variant="strong">{formatRupees(amountPaise)}</AppText>
                )}
            </View>
            <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
                <Badge label={statusLabel} tone={tone} />
                <AppText variant="caption" colour="muted">
                    {formatDay(timeMs)}
                </AppText>
            </View>
        </Card>
    );
}

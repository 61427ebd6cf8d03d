import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '../../helpers/dates';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';
import EventDetails from './EventDetails';

export default function TimelineEntry({ entry: { event, role, details, createdAt } }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    return (
        <View style={tw`flex-row gap-3`}>
            <View style={tw`items-center gap-1.5 pt-1.5`}>
                <View style={tw`h-3 w-3 rounded-full border-[3px] border-primary`} />
                {event !== 'post' && <View style={tw`-mb-3 w-0.5 flex-1 bg-line`} />}
            </View>
            <View style={tw`flex-1 gap-1`}>
                <View>
                    <AppText variant="strong">
                        {t(`timeline.${event}`, {
                            context: role,
                            amount: details.amountPaise,
                            time: details.time && formatDayAndTime(details.time),
                        })}
                    </AppText>
                    <AppText variant="caption" colour="muted">
                        {formatDayAndTime(createdAt)}
                    </AppText>
                </View>
                <EventDetails details={details} />
            </View>
        </View>
    );
}

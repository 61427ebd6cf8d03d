import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';

const STEP_STATUSES = ['assigned', 'done_pending', 'completed'];

export default function JobProgress({ status }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const currentIndex = STEP_STATUSES.indexOf(status);
    if (currentIndex === -1) {
        return null;
    }
    return (
        <View aria-hidden style={tw`flex-row gap-1.5`}>
            {STEP_STATUSES.map((step, index) => (
                <View key={step} style={tw`flex-1 gap-1`}>
                    <View
                        style={tw`h-1.5 rounded-full ${index <= currentIndex ? 'bg-primary' : 'bg-line'}`}
                    />
                    <AppText
                        variant="micro"
                        colour={index <= currentIndex ? 'primary' : 'muted'}
                        style={tw`px-1 text-center`}
                    >
                        {t(`job.steps.${step}`)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

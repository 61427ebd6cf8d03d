import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopilotProvider, useCopilot } from 'react-native-copilot';
import { useReducedMotion } from 'react-native-reanimated';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

function TourTooltip() {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { currentStep, isLastStep, goToNext, stop } = useCopilot();
    return (
        <View style={tw`gap-3 pb-4`}>
            <AppText aria-live="polite">{currentStep?.text}</AppText>
            <View style={tw`flex-row flex-wrap justify-end`}>
                {!isLastStep && <Button variant="text" label={t('tour.skip')} onPress={stop} />}
                <Button
                    label={t(isLastStep ? 'common.done' : 'tour.next')}
                    onPress={isLastStep ? stop : goToNext}
                    style={tw`min-h-11`}
                />
            </View>
        </View>
    );
}

function NoStepNumber() {
    return null;
}

export default function TourProvider({ children }) {
    const { tw, colours } = useAppTheme();
    return (
        <CopilotProvider
            overlay="view"
            androidStatusBarVisible
            animated={!useReducedMotion()}
            backdropColor="rgba(0, 0, 0, 0.6)"
            arrowColor={colours.surface}
            tooltipStyle={tw`rounded-2xl bg-surface`}
            tooltipComponent={TourTooltip}
            stepNumberComponent={NoStepNumber}
        >
            {children}
        </CopilotProvider>
    );
}

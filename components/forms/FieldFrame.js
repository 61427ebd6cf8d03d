import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getReasonMessage } from '../../helpers/errors';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';

/** The label, hint and error around a control. `error` is a react-hook-form field error. */
export default function FieldFrame({ label, isOptional, hint, error, children, ...viewProps }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    return (
        <View style={tw`gap-1.5`} {...viewProps}>
            <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
                <AppText variant="strong" style={tw`shrink`}>
                    {label}
                </AppText>
                {isOptional && (
                    <AppText variant="caption" colour="muted">
                        {t('common.optional')}
                    </AppText>
                )}
            </View>
            {children}
            {error && (
                <AppText role="alert" aria-live="polite" variant="caption" colour="danger">
                    {getReasonMessage(error.message)}
                </AppText>
            )}
            {hint && !error && (
                <AppText variant="caption" colour="muted">
                    {hint}
                </AppText>
            )}
        </View>
    );
}

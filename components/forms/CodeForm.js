import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { oneTimeCodeSchema } from '../../functions/domain/oneTimeCode';
import { formatMobile } from '../../functions/domain/phone';
import useAction from '../../hooks/useAction';
import useAppTheme from '../../hooks/useAppTheme';
import useCountdown from '../../hooks/useCountdown';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import IconTile from '../ui/IconTile';
import FormBody from './FormBody';
import TextField from './TextField';

const RESEND_DELAY_SECS = 30;

/** Asks for the one-time code sent to `phone`. `form` comes from useCodeForm. */
export default function CodeForm({ form, phone, onResend }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { remainingSecs, restart } = useCountdown(RESEND_DELAY_SECS);
    const resend = useAction(async () => {
        await onResend();
        form.reset();
        restart();
    });
    return (
        <FormBody form={form} submitLabel={t('code.verify')}>
            <IconTile icon="message-lock-outline" size={64} />
            <AppText>{t('code.sentTo', { phone: formatMobile(phone) })}</AppText>
            <TextField
                control={form.control}
                name="code"
                label={t('code.label')}
                variant="title"
                autoFocus
                inputMode="numeric"
                autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
                style={[tw`text-center`, { letterSpacing: 8 }]}
                onChangeText={(text) => oneTimeCodeSchema.safeParse(text).success && form.submit()}
            />
            <ErrorBanner error={resend.error} />
            {remainingSecs > 0 ? (
                <AppText colour="muted" style={tw`py-2.5 text-center`}>
                    {t('code.resendIn', { seconds: remainingSecs })}
                </AppText>
            ) : (
                <Button
                    variant="text"
                    label={t('code.resend')}
                    isLoading={resend.isRunning}
                    onPress={resend.run}
                />
            )}
        </FormBody>
    );
}

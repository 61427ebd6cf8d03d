import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormBody from '../components/forms/FormBody';
import TextField from '../components/forms/TextField';
import LanguagePicker from '../components/people/LanguagePicker';
import WelcomeArt from '../components/people/WelcomeArt';
import AppText from '../components/ui/AppText';
import Button from '../components/ui/Button';
import useAppTheme from '../hooks/useAppTheme';
import useIsTallWindow from '../hooks/useIsTallWindow';
import usePhoneForm from '../hooks/usePhoneForm';

export default function WelcomeScreen({ navigation }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isTallWindow = useIsTallWindow();
    const form = usePhoneForm((phone) => navigation.navigate('SignInCode', { phone }));
    const [isInviteExpanded, setIsInviteExpanded] = useState(false);
    return (
        <View style={[tw`flex-1 bg-background`, { paddingBottom: insets.bottom }]}>
            {isFocused && <StatusBar style="light" />}
            <View style={[tw`bg-header`, { height: insets.top }]} />
            <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
                <FormBody form={form} submitLabel={t('welcome.sendCode')}>
                    <View
                        style={tw`-mx-4 -mt-4 items-center rounded-b-[32px] bg-header px-6 pb-6 pt-4`}
                    >
                        {isTallWindow && <WelcomeArt />}
                        <AppText role="heading" variant="display" colour="onHeader">
                            {t('common.appName')}
                        </AppText>
                        <AppText colour="onHeaderMuted" style={tw`text-center`}>
                            {t('welcome.tagline')}
                        </AppText>
                    </View>
                    <LanguagePicker />
                    <TextField
                        control={form.control}
                        name="phone"
                        label={t('welcome.phone')}
                        hint={t('welcome.phoneHint')}
                        prefix="+91"
                        variant="heading"
                        inputMode="tel"
                        autoComplete="tel"
                        onSubmitEditing={form.submit}
                    />
                    {isInviteExpanded || form.hasSavedInviteCode ? (
                        <TextField
                            control={form.control}
                            name="inviteCode"
                            label={t('welcome.inviteCode')}
                            autoCapitalize="characters"
                            autoCorrect={false}
                            isOptional
                        />
                    ) : (
                        <Button
                            variant="text"
                            icon="gift-outline"
                            label={t('welcome.haveInviteCode')}
                            onPress={() => setIsInviteExpanded(true)}
                        />
                    )}
                    <Button
                        variant="text"
                        icon="help-circle-outline"
                        label={t('help.title')}
                        onPress={() => navigation.navigate('Help')}
                        style={tw`-mt-3`}
                    />
                </FormBody>
            </KeyboardAvoidingView>
        </View>
    );
}

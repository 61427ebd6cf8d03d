import { useTranslation } from 'react-i18next';
import CodeForm from '../components/forms/CodeForm';
import Screen from '../components/ui/Screen';
import useSignInCode from '../hooks/useSignInCode';

export default function SignInCodeScreen({ route }) {
    const { t } = useTranslation();
    const { phone } = route.params;
    const { form, resendCode } = useSignInCode(phone);
    return (
        <Screen title={t('code.title')}>
            <CodeForm form={form} phone={phone} onResend={resendCode} />
        </Screen>
    );
}

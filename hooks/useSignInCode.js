import { useTranslation } from 'react-i18next';
import { sendSignInCode, signInWithCode } from '../helpers/auth';
import { usePendingLinks } from '../stores/pendingLinks';
import { showToast } from '../stores/toast';
import useCodeForm from './useCodeForm';

export default function useSignInCode(phone) {
    const { t } = useTranslation();
    const inviteCode = usePendingLinks((links) => links.inviteCode) || null;
    const form = useCodeForm(async (code) => {
        const referral = await signInWithCode({ phone, inviteCode, code });
        usePendingLinks.setState({ inviteCode: '' });
        if (referral) {
            showToast(t(`referral.${referral}`));
        }
    });
    return { form, resendCode: () => sendSignInCode({ phone, inviteCode }) };
}

import { useEffect } from 'react';
import { phoneFormSchema } from '../functions/domain/formSchemas';
import { sendSignInCode } from '../helpers/auth';
import { usePendingLinks } from '../stores/pendingLinks';
import useSchemaForm from './useSchemaForm';

/** The Welcome form. Calls `onCodeSent(phone)` once the SMS is on its way. */
export default function usePhoneForm(onCodeSent) {
    const savedInviteCode = usePendingLinks((links) => links.inviteCode);
    const form = useSchemaForm({
        schema: phoneFormSchema,
        defaultValues: { phone: '', inviteCode: savedInviteCode },
        async onSubmit({ phone, inviteCode }) {
            await sendSignInCode({ phone, inviteCode });
            usePendingLinks.setState({ inviteCode: inviteCode ?? '' });
            onCodeSent(phone);
        },
    });

    // An invite link can arrive while this form is open.
    const { setValue } = form;
    useEffect(() => setValue('inviteCode', savedInviteCode), [setValue, savedInviteCode]);

    return { ...form, hasSavedInviteCode: savedInviteCode !== '' };
}

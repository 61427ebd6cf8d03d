import { useState } from 'react';
import { updateAccount } from '../helpers/account';
import { enablePush } from '../helpers/push';
import { assertCanChangeSettings, useSession } from '../stores/session';

/** `bindSetting(name)` returns the `value` and `onChange` of a control that saves at once. */
export default function useAlertSettings() {
    const { userId, account } = useSession();
    const [error, setError] = useState(null);

    async function saveSetting(name, value) {
        setError(null);
        assertCanChangeSettings();
        await updateAccount(userId, { [`alerts.${name}`]: value });
        enablePush(userId);
    }

    return {
        settings: account.alerts,
        error,
        bindSetting: (name) => ({
            value: account.alerts[name],
            onChange: (value) => saveSetting(name, value).catch(setError),
        }),
    };
}

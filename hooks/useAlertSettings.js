import { updateAccount } from '../helpers/account';
import { enablePush } from '../helpers/push';
import { useSession } from '../stores/session';
import useAction from './useAction';

/** `bindSetting(name)` returns the `value` and `onChange` of a control that saves at once. */
export default function useAlertSettings() {
    const { userId, account } = useSession();
    const { run, error } = useAction(async (name, value) => {
        await updateAccount(userId, { [`alerts.${name}`]: value });
        enablePush(userId);
    });
    return {
        settings: account.alerts,
        error,
        bindSetting: (name) => ({
            value: account.alerts[name],
            onChange: (value) => run(name, value),
        }),
    };
}

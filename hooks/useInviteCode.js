import { reserveInviteCode } from '../helpers/account';
import { useAccount } from '../stores/session';
import useAsyncValue from './useAsyncValue';

async function ensureInviteCode(inviteCode) {
    if (!inviteCode) {
        await reserveInviteCode();
    }
}

/** Returns the user's invite code as `data`, and reserves one on first use. */
export default function useInviteCode() {
    const { inviteCode } = useAccount();
    const { error, retry } = useAsyncValue(ensureInviteCode, inviteCode);
    return { data: inviteCode ?? undefined, error, retry };
}

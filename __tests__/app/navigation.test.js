import { screen } from '@testing-library/react-native';
import { Modal, View } from 'react-native';
import { unconnectedPushService } from '../../services/pushService';
import { useSession } from '../../stores/session';
import {
    advanceTime,
    describeOnPlatform,
    openLink,
    pressBackButton,
    sendLayout,
    tapLabel,
    tapText,
    typeText,
    updateStore,
} from './harness/actions';
import { stubCallable } from './harness/backend';
import { ACCOUNT, PROFILE, USER_ID } from './harness/fixtures';
import { launchApp, launchScreen, setServerReachable } from './harness/launchApp';

const HOME_TITLE = 'Namaste, Asha';

describe.each(['sameep://', 'https://sameep.example/'])('a link by %s', (prefix) => {
    test('opens the task on a cold start', async () => {
        await launchApp({ link: `${prefix}task/nearby` });
        expect(screen.getByText('Paint the gate')).toBeOnTheScreen();
    });

    test('opens the task in the running app', async () => {
        await launchApp();
        await openLink(`${prefix}task/nearby`);
        expect(screen.getByText('Paint the gate')).toBeOnTheScreen();
    });

    test('fills in the invite code on a cold start', async () => {
        await launchApp({ isSignedIn: false, link: `${prefix}invite/WXYZ2345` });
        expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('WXYZ2345');
    });

    test('fills in the invite code in the running app', async () => {
        await launchApp({ isSignedIn: false });
        await openLink(`${prefix}invite/WXYZ2345`);
        expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('WXYZ2345');
    });
});

test('Back from a linked task goes Home', async () => {
    await launchScreen('task/nearby');
    await tapLabel('Back');
    expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
});

describe('a task link that arrived before sign-in', () => {
    beforeEach(async () => {
        stubCallable('accounts', { sendSignInCode: {}, verifySignInCode: { token: 'token' } });
        await launchScreen('task/nearby', { isSignedIn: false });
        await typeText('Mobile number', '8123456789');
        await tapText('Send code');
        await typeText('6-digit code', '123456');
    });

    test('opens for a returning user', async () => {
        await updateStore(useSession, { profile: PROFILE, account: ACCOUNT });
        expect(screen.getByRole('heading', { name: 'Task' })).toBeOnTheScreen();
    });

    test('opens after Profile Setup', async () => {
        await updateStore(useSession, { profile: { ...PROFILE, name: '' }, account: ACCOUNT });
        await updateStore(useSession, { profile: PROFILE });
        expect(screen.getByRole('heading', { name: 'Task' })).toBeOnTheScreen();
    });
});

describe('a push tap that launched the app', () => {
    function launchFromPush(userId) {
        function listenToTaps(onTap) {
            onTap({ userId, link: 'chat/job/asha' });
            return () => {};
        }
        return launchApp({ pushService: { ...unconnectedPushService, listenToTaps } });
    }

    test('opens its screen', async () => {
        await launchFromPush(USER_ID);
        expect(screen.getByText('Please bring a ladder')).toBeOnTheScreen();
    });

    test('is ignored if it was for another user', async () => {
        await launchFromPush('ravi');
        expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
    });
});

describe('the first-run tour', () => {
    const getOverlay = () => screen.UNSAFE_queryByType(Modal);

    async function launchFirstRun(link) {
        await launchApp({ link, settings: { hasSeenTour: false } });
        await advanceTime();
    }

    async function startTour() {
        await launchFirstRun();
        await sendLayout(getOverlay().findByType(View));
    }

    test('visits the four tabs', async () => {
        await startTour();
        for (const stopText of [/^Post a task here/, /^Want to earn/, /^Chat by text/]) {
            expect(screen.getByText(stopText)).toBeOnTheScreen();
            await tapText('Next');
        }
        expect(screen.getByText('Done')).toBeOnTheScreen();
    });

    test('closes on Skip', async () => {
        await startTour();
        await tapText('Skip');
        expect(screen.queryByText('Next')).not.toBeOnTheScreen();
    });

    test('does not return after a restart', async () => {
        await startTour();
        screen.unmount();
        await launchApp();
        await advanceTime();
        expect(getOverlay()).toBeNull();
    });

    test('does not cover a linked task', async () => {
        await launchFirstRun('sameep://task/nearby');
        expect(getOverlay()).toBeNull();
    });
});

describeOnPlatform('android', 'the back button', () => {
    test('closes a sheet and keeps its screen', async () => {
        await launchScreen('task/nearby');
        await tapText('Make Offer');
        await pressBackButton();
        expect(screen.queryByText('Send offer')).not.toBeOnTheScreen();
        expect(screen.getByText('Paint the gate')).toBeOnTheScreen();
    });

    test('leaves an unchanged form', async () => {
        await launchScreen('profile/edit');
        await pressBackButton();
        expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
    });

    describe('on a changed form', () => {
        beforeEach(async () => {
            await launchScreen('profile/edit');
            await typeText('Your name', 'Asha Devi');
            await pressBackButton();
        });

        test('leaves once the user agrees', async () => {
            await tapText('Leave');
            expect(screen.getByText(HOME_TITLE)).toBeOnTheScreen();
        });

        test('closes the question and keeps the text when pressed again', async () => {
            await pressBackButton();
            expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
            expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Asha Devi');
        });
    });

    test('returns from the payout code to the typed details', async () => {
        stubCallable('accounts', { sendPayoutCode: {} });
        await launchScreen('payout', { account: { payoutAccountId: 'old', payoutLabel: 'UPI' } });
        await setServerReachable();
        await typeText('UPI ID', 'asha@okaxis');
        await tapText('Send code');
        await pressBackButton();
        expect(screen.getByLabelText('UPI ID')).toHaveDisplayValue('asha@okaxis');
    });
});

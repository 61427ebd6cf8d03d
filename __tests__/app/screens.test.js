import { screen } from '@testing-library/react-native';
import { getTaskSource } from '../../helpers/tasks';
import { sendEvent, sendLayout, tapLabel, tapText, typeText } from './harness/actions';
import { stubCallable } from './harness/backend';
import { JOB, NOW, USER_ID, saveRecord } from './harness/fixtures';
import { launchApp, launchScreen } from './harness/launchApp';

describe('before Home', () => {
    test('Welcome refuses a short number', async () => {
        await launchApp({ isSignedIn: false });
        await typeText('Mobile number', '81234');
        await tapText('Send code');
        expect(screen.getByText(/Enter a 10-digit Indian mobile/)).toBeOnTheScreen();
    });

    test('Welcome leads to the code', async () => {
        stubCallable('accounts', { sendSignInCode: {} });
        await launchApp({ isSignedIn: false });
        await typeText('Mobile number', '8123456789');
        await tapText('Send code');
        expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
    });

    test('Consent can sign out', async () => {
        await launchApp({ account: { termsVersion: 0 } });
        await tapText('Sign out');
        expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
    });

    test('Profile can sign out', async () => {
        await launchApp();
        await tapText('Profile');
        await tapText('Sign out');
        await tapText('Yes, sign out');
        expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
    });

    test('Profile Setup finds a home area', async () => {
        await launchApp({ account: { homeNames: null } });
        await tapText('Search for an area');
        await typeText('Area or town', 'gachibowli');
        await tapText('Gachibowli');
        expect(screen.getByHintText('Search for an area')).toHaveTextContent(/Gachibowli/);
    });
});

describe('offline start', () => {
    test('Home shows the saved tasks under the banner', async () => {
        await launchApp();
        expect(screen.getByText('Fix the kitchen tap')).toBeOnTheScreen();
        expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
    });

    test.each([
        ['', 'My work', 'Clear the drain'],
        ['browse', 'Paint the gate', 'Make Offer'],
        ['chats', 'Ravi Kumar', 'Finished? Mark Done'],
        ['profile', 'Help and legal', 'How Sameep works'],
        ['task/own', 'Cancel task', 'Cancel this task?'],
        ['task/nearby', 'Make Offer', 'Send offer'],
        ['checkout/own/ravi', 'Ravi Kumar', /^Joined/],
        ['job/job', 'Raise Issue', 'What is the problem?'],
        ['job/job', 'Leave this job', 'Leave this job?'],
        ['alerts', 'Work that you can do', 'Edit profile'],
        ['inbox', /Fix the kitchen tap/, 'Cancel task'],
        ['earnings', 'By month', 'No earnings in this period.'],
        ['payout', 'Bank account', 'IFSC'],
        ['payments', 'Held by Sameep', 'Receipt'],
        ['credits', 'Invited friends', 'Credits earned'],
        ['profile/delete', 'Clear the drain', 'Directions'],
    ])('on /%s, a tap on %s shows %s', async (path, tappedText, expectedText) => {
        await launchScreen(path);
        await tapText(tappedText);
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test.each(['edit/own', 'repost/own', 'review/job', 'payments/entry', 'sanction/first'])(
        '/%s, which has no saved copy, says that it is offline',
        async (path) => {
            await launchScreen(path);
            await tapText('Retry');
            expect(screen.getByText('You are offline')).toBeOnTheScreen();
        },
    );

    test.each([
        ['post', 'Post Task'],
        ['checkout/own/ravi', 'Pay ₹840'],
    ])('/%s disables %s', async (path, label) => {
        await launchScreen(path);
        expect(screen.getByText(label)).toBeDisabled();
    });
});

test('a category suggests the title', async () => {
    await launchScreen('post');
    await tapText('Plumber');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fix a leaking tap');
});

test('a pin on the Browse map shows its task', async () => {
    await launchScreen('browse');
    await tapLabel('Show map');
    await sendLayout(screen.getByLabelText('Map'));
    await tapLabel('Paint the gate, ₹800');
    expect(screen.getByText('Paint the gate')).toBeOnTheScreen();
});

test('a photo opens in the viewer', async () => {
    await launchScreen('task/nearby');
    await tapLabel('Photo 1 of 1');
    expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
});

test('the safety sheet leads to Report', async () => {
    await launchScreen('user/ravi');
    await tapLabel('Block or report');
    await tapText('Report to support');
    expect(screen.getByText('Scam or fraud')).toBeOnTheScreen();
});

test('Blocked people lists a blocked user', async () => {
    await launchScreen('blocked', { account: { blockedIds: ['ravi'] } });
    expect(screen.getByText('Ravi Kumar')).toBeOnTheScreen();
});

test('Help opens a legal page', async () => {
    await launchApp({ isSignedIn: false });
    await tapText('Help and legal');
    await tapText(/^Privacy/);
    expect(screen.getByRole('heading', { name: /^Privacy/ })).toBeOnTheScreen();
});

test('a requested extra leads to its checkout', async () => {
    const parties = { posterId: USER_ID, helperId: 'ravi' };
    saveRecord(getTaskSource(JOB.id), { ...JOB, ...parties, extraId: 'extra', extraPaise: 20000 });
    await launchScreen('job/job');
    await tapText('Pay the extra');
    expect(screen.getByText('Pay ₹210')).toBeOnTheScreen();
});

test('the support desk opens a case', async () => {
    const summary = { id: 'case', kind: 'dispute', title: 'Leaking pipe', createdAt: NOW };
    stubCallable('support', {
        listCases: { items: [summary], cursor: null },
        getCase: { ...summary, parties: [], events: [], messages: [] },
    });
    await launchScreen('support');
    await tapText('Leaking pipe');
    expect(screen.getByText('Decide')).toBeOnTheScreen();
});

test('the slider sets the text size', async () => {
    await launchScreen('profile');
    await sendEvent(screen.getByLabelText('Text size'), 'slidingComplete', 1.2);
    expect(screen.getByText('Text size · 120%')).toBeOnTheScreen();
});

describe('a render error', () => {
    beforeEach(async () => {
        // React logs the error that the boundary catches.
        jest.spyOn(console, 'error').mockImplementation(() => {});
        saveRecord(getTaskSource(JOB.id), { ...JOB, areaNames: null });
        await launchScreen('job/job');
    });
    afterEach(() => console.error.mockRestore());

    test('shows the crash screen', () => {
        expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    });

    test('restarts on Home, not on the link that failed', async () => {
        await tapText('Start again');
        expect(screen.getByText('Namaste, Asha')).toBeOnTheScreen();
    });
});

test('confirming a job names the extra that is still unpaid', async () => {
    saveRecord(getTaskSource(JOB.id), {
        ...JOB,
        posterId: USER_ID,
        helperId: 'ravi',
        status: 'done_pending',
        autoCompleteAt: JOB.dueAt,
        extraId: 'extra',
        extraPaise: 25000,
    });
    await launchScreen('job/job');
    await tapText('Confirm Complete');
    expect(screen.getByText(/The ₹250 extra is not included/)).toBeOnTheScreen();
});

test('Task Detail shows a helper the distance', async () => {
    await launchScreen('task/nearby');
    expect(screen.getByText('0.5 km · Madhapur')).toBeOnTheScreen();
});

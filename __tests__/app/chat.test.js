import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY_MS, SECOND_MS } from '../../functions/domain/durations';
import { getMessagesSource } from '../../helpers/chat';
import { returnToForeground, tapLabel, tapText, typeText } from './harness/actions';
import {
    TOKEN_LIFETIME_SECS,
    stubCallable,
    stubCallableRefusal,
    stubMessageWrites,
    stubTokenRefresh,
} from './harness/backend';
import { NOW, USER_ID, saveList, saveMessages } from './harness/fixtures';
import { launchScreen, setServerReachable } from './harness/launchApp';

const CHAT_PATH = 'chat/job/asha';

async function sendMessages(texts) {
    for (const text of texts) {
        await typeText('Message', text);
        await tapLabel('Send');
    }
}

function listHostAncestors({ parent }) {
    if (!parent) {
        return [];
    }
    return [...(typeof parent.type === 'string' ? [parent] : []), ...listHostAncestors(parent)];
}

describe('the outbox', () => {
    test('shows a message with no signal as pending', async () => {
        await launchScreen(CHAT_PATH);
        await sendMessages(['one']);
        expect(screen.getByText('Pending')).toBeOnTheScreen();
    });

    test('sends in order on reconnection', async () => {
        await launchScreen(CHAT_PATH);
        await sendMessages(['one', 'two', 'three']);
        const storedTexts = stubMessageWrites();
        await setServerReachable();
        expect(storedTexts).toEqual(['one', 'two', 'three']);
    });

    test('sends a message that was written with no signal and an expired token', async () => {
        await launchScreen(CHAT_PATH);
        jest.setSystemTime(NOW + TOKEN_LIFETIME_SECS * SECOND_MS);
        await sendMessages(['one']);
        stubTokenRefresh(USER_ID);
        const storedTexts = stubMessageWrites();
        await setServerReachable();
        expect(storedTexts).toEqual(['one']);
    });

    test('sends the message behind a refused item', async () => {
        await launchScreen('job/job');
        await tapText('On my way');
        await tapText('Chat');
        await sendMessages(['one']);
        stubCallableRefusal('tasks', 'eventNotAllowed');
        const storedTexts = stubMessageWrites();
        await setServerReachable();
        expect(storedTexts).toEqual(['one']);
    });

    test('sends a refused item on Retry', async () => {
        stubCallableRefusal('tasks', 'eventNotAllowed');
        await launchScreen('job/job');
        await tapText('On my way');
        const recordCall = stubCallable('tasks', { sendEvent: {} });
        await tapText('Retry');
        expect(recordCall).toHaveBeenCalledTimes(1);
    });

    test('sends a queued task event on return to the foreground', async () => {
        await launchScreen('job/job');
        await tapText('On my way');
        const recordCall = stubCallable('tasks', { sendEvent: {} });
        await returnToForeground();
        expect(recordCall.mock.calls).toEqual([
            ['sendEvent', expect.objectContaining({ event: 'onMyWay' })],
        ]);
    });

    test('sends an item again that reached the server without a token', async () => {
        stubCallableRefusal('tasks', 'signedOut');
        await launchScreen('job/job');
        await tapText('On my way');
        const recordCall = stubCallable('tasks', { sendEvent: {} });
        await returnToForeground();
        expect(recordCall).toHaveBeenCalledTimes(1);
    });

    test('shows why a task event was refused', async () => {
        stubCallableRefusal('tasks', 'eventNotAllowed');
        await launchScreen('job/job');
        await tapText('On my way');
        expect(screen.getByText(/^Not sent\. The job has moved on/)).toBeOnTheScreen();
    });
});

test('choosing a phrase collapses the expanded list', async () => {
    await launchScreen(CHAT_PATH);
    await tapLabel('All ready phrases');
    expect(screen.getByLabelText('All ready phrases')).toBeExpanded();
    await tapText('Thank you');
    expect(screen.getByLabelText('All ready phrases')).toBeCollapsed();
});

describe('the message list', () => {
    test('renames the day of a time phrase after midnight', async () => {
        saveMessages([{ phraseKey: 'comeAt', phraseValue: NOW + DAY_MS }]);
        await launchScreen(CHAT_PATH);
        jest.setSystemTime(NOW + DAY_MS);
        await sendMessages(['one']);
        expect(screen.getByText(/come.*Today/)).toBeOnTheScreen();
    });

    test('puts no accessible view around a button, which would hide it from VoiceOver', async () => {
        await launchScreen(CHAT_PATH);
        const ancestors = listHostAncestors(screen.getByLabelText('Listen'));
        expect(ancestors.some(({ props }) => props.accessible)).toBe(false);
    });

    test('undoes its inversion for the empty state', async () => {
        saveList(getMessagesSource('job_asha'), []);
        await launchScreen(CHAT_PATH);
        const [, container] = listHostAncestors(screen.getByText('No shared language needed'));
        expect(container).toHaveStyle({
            transform: [Platform.select({ android: { scale: -1 }, ios: { scaleY: -1 } })],
        });
    });
});

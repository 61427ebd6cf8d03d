import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getMessagesSource } from '../../helpers/chat';
import { returnToForeground, tapLabel, tapText, typeText } from './harness/actions';
import { stubCallable, stubCallableRefusal, stubMessageWrites } from './harness/backend';
import { saveList } from './harness/fixtures';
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

    test('shows why a task event was refused', async () => {
        stubCallableRefusal('tasks', 'eventNotAllowed');
        await launchScreen('job/job');
        await tapText('On my way');
        expect(screen.getByText(/^Not sent\. The job has moved on/)).toBeOnTheScreen();
    });
});

describe('the message list', () => {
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

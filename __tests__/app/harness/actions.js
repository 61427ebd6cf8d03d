import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

// Longer than a screen transition.
const SETTLE_DURATION_MS = 600;

// A string outside a Text renders in a browser but is an error on a phone.
function listStringsOutsideText(nodes) {
    return [nodes ?? []].flat().flatMap((node) => {
        if (typeof node === 'string') {
            return [node];
        }
        return node.type === 'Text' ? [] : listStringsOutsideText(node.children);
    });
}

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

export async function sendEvent(element, eventName, ...args) {
    await act(async () => {
        fireEvent(element, eventName, ...args);
    });
    await advanceTime();
}

export function tapText(text) {
    return sendEvent(screen.getByText(text), 'press');
}

export function tapLabel(label) {
    return sendEvent(screen.getByLabelText(label), 'press');
}

export function typeText(label, text) {
    return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export function sendLayout(element) {
    const layout = { x: 0, y: 0, width: 360, height: 480 };
    return sendEvent(element, 'layout', { nativeEvent: { layout } });
}

export async function updateStore(store, fields) {
    await act(async () => store.setState(fields));
    await advanceTime();
}

async function emitDeviceEvent(eventName, payload) {
    await act(async () => DeviceEventEmitter.emit(eventName, payload));
    await advanceTime();
}

export function openLink(url) {
    return emitDeviceEvent('url', { url });
}

export function returnToForeground() {
    return emitDeviceEvent('change', 'active');
}

/** Android gives the button to the topmost Modal, and otherwise to BackHandler. */
export function pressBackButton() {
    const modal = screen
        .UNSAFE_queryAllByType(Modal)
        .findLast(({ props }) => props.visible !== false);
    return modal ? sendEvent(modal, 'requestClose') : emitDeviceEvent('hardwareBackPress', {});
}

/** Declares tests for one platform only. */
export function describeOnPlatform(platform, name, declareTests) {
    if (Platform.OS === platform) {
        describe(name, declareTests);
    }
}

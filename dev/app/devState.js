import { create } from 'zustand';
import { callDevTools } from '../devToolsClient';
import { EMULATOR_HOST } from './emulatorClient';

export const useDevState = create(() => ({
    clockOffsetMs: 0,
    faults: {},
    smsMessages: [],
    mailMessages: [],
    isReachable: true,
}));

/** Follows the server's fake clock. */
export const devClock = { now: () => Date.now() + useDevState.getState().clockOffsetMs };

export function sendDevCommand(command, input) {
    return callDevTools(command, input, EMULATOR_HOST);
}

export function refreshDevState() {
    return sendDevCommand('getState').then(
        (state) => useDevState.setState({ ...state, isReachable: true }),
        () => useDevState.setState({ isReachable: false }),
    );
}

import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import ChipGroup from '../../components/forms/ChipGroup';
import FieldFrame from '../../components/forms/FieldFrame';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Chip from '../../components/ui/Chip';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/durations';
import useAction from '../../hooks/useAction';
import useAppTheme from '../../hooks/useAppTheme';
import { FAULT_MODES } from '../faultModes';
import { FEATURED_ACCOUNTS } from '../sample/people';
import { refreshDevState, sendDevCommand, useDevState } from './devState';

const POLL_INTERVAL_MS = 1500;
const CLOCK_STEPS = {
    '+10 min': 10 * MINUTE_MS,
    '+1 day': DAY_MS,
    '+72 h': 72 * HOUR_MS,
    '+8 days': 8 * DAY_MS,
};
const FAULT_LABELS = {
    reply: 'Processor replies',
    webhook: 'Processor webhooks',
    transfer: 'Payouts and refunds',
    upload: 'Uploads',
};

function MessageList({ label, messages }) {
    return (
        <FieldFrame label={label}>
            {messages.length === 0 && (
                <AppText variant="caption" colour="muted">
                    Nothing sent yet.
                </AppText>
            )}
            {messages.map(({ id, to, text }, index) => (
                <AppText
                    key={id}
                    selectable
                    variant={index === 0 ? 'label' : 'caption'}
                    colour={index === 0 ? 'ink' : 'muted'}
                >{`${to}: ${text}`}</AppText>
            ))}
        </FieldFrame>
    );
}

export default function DevPanel() {
    const { tw } = useAppTheme();
    const { clockOffsetMs, faults, smsMessages, mailMessages, isReachable } = useDevState();
    const { run, isRunning } = useAction(async (command, input) => {
        await sendDevCommand(command, input);
        await refreshDevState();
    });

    useEffect(() => {
        refreshDevState();
        const intervalId = setInterval(refreshDevState, POLL_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, []);

    return (
        <ScrollView style={tw`h-64 grow-0 bg-surfaceMuted`} contentContainerStyle={tw`gap-4 p-4`}>
            {!isReachable && (
                <Banner tone="danger" message="The Functions emulator does not answer." />
            )}
            <MessageList label="Latest SMS" messages={smsMessages.slice(0, 2)} />
            <FieldFrame label="Sample accounts">
                {FEATURED_ACCOUNTS.map(({ phone, name, summary }) => (
                    <AppText
                        key={phone}
                        selectable
                        variant="caption"
                    >{`${phone} · ${name}, ${summary}`}</AppText>
                ))}
            </FieldFrame>
            <FieldFrame label={`Clock: ${(clockOffsetMs / HOUR_MS).toFixed(1)} h ahead`}>
                <View style={tw`flex-row flex-wrap gap-2`}>
                    {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
                        <Chip
                            key={label}
                            label={label}
                            disabled={isRunning}
                            onPress={() => run('advanceClock', { durationMs })}
                        />
                    ))}
                </View>
            </FieldFrame>
            {Object.entries(FAULT_LABELS).map(([name, label]) => (
                <FieldFrame key={name} label={label}>
                    <ChipGroup
                        values={FAULT_MODES[name]}
                        value={faults[name]}
                        getLabel={String}
                        onChange={(mode) => run('setFaults', { [name]: mode })}
                    />
                </FieldFrame>
            ))}
            <MessageList label="Mail to support" messages={mailMessages} />
        </ScrollView>
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DEADLINE_OFFSET_MS } from '../../functions/domain/taskSchema';
import { formatDayAndTime, getNow, listTimePresets } from '../../helpers/dates';
import Button from '../ui/Button';
import ChipGroup from './ChipGroup';
import DateTimeButton from './DateTimeButton';
import PickerBox from './PickerBox';

/** Picks a future time, in milliseconds, by preset or with the platform's picker. */
export default function TimeInput({ value, onChange, isClearable = false }) {
    const { t } = useTranslation();
    const [openedAt] = useState(getNow);
    const presets = listTimePresets(openedAt);
    return (
        <>
            <ChipGroup
                values={presets.map(({ name }) => name)}
                value={presets.find(({ timeMs }) => timeMs === value)?.name}
                getLabel={(name) => t(`timePresets.${name}`)}
                onChange={(name) => onChange(presets.find((preset) => preset.name === name).timeMs)}
            />
            <DateTimeButton
                label={t('timePresets.pick')}
                timeMs={value ?? presets[0].timeMs}
                minTimeMs={openedAt}
                maxTimeMs={openedAt + MAX_DEADLINE_OFFSET_MS}
                onChange={onChange}
            >
                <PickerBox
                    icon="calendar-clock"
                    text={value && formatDayAndTime(value)}
                    placeholder={t('timePresets.pick')}
                />
            </DateTimeButton>
            {isClearable && value && (
                <Button variant="text" label={t('common.remove')} onPress={() => onChange(null)} />
            )}
        </>
    );
}

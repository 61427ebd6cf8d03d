import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { te } from 'date-fns/locale/te';
import { HOUR_MS, MINUTE_MS } from '../functions/domain/durations';
import { MIN_DEADLINE_OFFSET_MS } from '../functions/domain/taskSchema';
import { getService } from '../services';
import { i18n } from './i18n';

const DATE_LOCALES = { en: enIN, hi, te };
const DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const PRESET_STEP_MS = 15 * MINUTE_MS;

export function getNow() {
    return getService('clock').now();
}

/** `patternName` is a key under `datePatterns` in the locale files. */
export function formatTime(timeMs, patternName) {
    return format(timeMs, i18n.t(`datePatterns.${patternName}`), {
        locale: DATE_LOCALES[i18n.language],
    });
}

export function formatDay(timeMs) {
    const dayName = DAY_NAMES[differenceInCalendarDays(timeMs, getNow())];
    if (dayName) {
        return i18n.t(`dates.${dayName}`);
    }
    const isThisYear = new Date(timeMs).getFullYear() === new Date(getNow()).getFullYear();
    return formatTime(timeMs, isThisYear ? 'day' : 'fullDay');
}

export function formatDayAndTime(timeMs) {
    return `${formatDay(timeMs)}, ${formatTime(timeMs, 'time')}`;
}

/** Returns the one-tap times ({ name, timeMs }) that stay valid while a form is filled in. */
export function listTimePresets(nowMs) {
    const presets = [
        {
            name: 'inThreeHours',
            timeMs: Math.ceil((nowMs + 3 * HOUR_MS) / PRESET_STEP_MS) * PRESET_STEP_MS,
        },
        { name: 'tonight', timeMs: new Date(nowMs).setHours(20, 0, 0, 0) },
        { name: 'tomorrow', timeMs: addDays(nowMs, 1).setHours(18, 0, 0, 0) },
    ];
    return presets.filter(
        ({ timeMs }) => timeMs >= nowMs + MIN_DEADLINE_OFFSET_MS + PRESET_STEP_MS,
    );
}

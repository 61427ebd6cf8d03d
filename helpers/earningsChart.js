import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { subWeeks } from 'date-fns/subWeeks';
import { getMonthKey, getWeekKey } from '../functions/domain/indiaTime';
import { formatTime } from './dates';

const BAR_COUNT = 5;
const PERIODS = {
    weeks: { subtractPeriods: subWeeks, getKey: getWeekKey, patternName: 'day' },
    months: { subtractPeriods: subMonths, getKey: getMonthKey, patternName: 'month' },
};

export const CHART_PERIODS = Object.keys(PERIODS);

/** Returns `{ label, amountPaise }` for the latest weeks or months, oldest first. */
export function listEarningsBars(earnings, period, nowMs) {
    const { subtractPeriods, getKey, patternName } = PERIODS[period];
    return Array.from({ length: BAR_COUNT }, (_, index) => {
        const key = getKey(subtractPeriods(nowMs, BAR_COUNT - 1 - index).getTime());
        return {
            label: formatTime(parseISO(key), patternName),
            amountPaise: earnings[period][key] ?? 0,
        };
    });
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { PAISE_PER_RUPEE, formatRupees } from '../../functions/domain/money';
import { getNow } from '../../helpers/dates';
import { CHART_PERIODS, listEarningsBars } from '../../helpers/earningsChart';
import useAppTheme from '../../hooks/useAppTheme';
import useLayoutSize from '../../hooks/useLayoutSize';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import SegmentedTabs from '../ui/SegmentedTabs';

const CHART_HEIGHT = 190;

export default function EarningsChart({ earnings }) {
    const { t } = useTranslation();
    const { tw, colours, textStyles } = useAppTheme();
    const { fontFamily } = textStyles.caption;
    const { size, onLayout } = useLayoutSize();
    const [period, setPeriod] = useState(CHART_PERIODS[0]);
    const bars = listEarningsBars(earnings, period, getNow());
    const isEmpty = bars.every(({ amountPaise }) => amountPaise === 0);
    const summary = bars
        .map(({ label, amountPaise }) => `${label}: ${formatRupees(amountPaise)}`)
        .join(', ');
    return (
        <Card>
            <SegmentedTabs
                values={CHART_PERIODS}
                value={period}
                getLabel={(option) => t(`earnings.periods.${option}`)}
                onChange={setPeriod}
            />
            <View onLayout={onLayout} style={[tw`justify-center`, { height: CHART_HEIGHT }]}>
                {isEmpty && (
                    <AppText colour="muted" style={tw`text-center`}>
                        {t('earnings.emptyChart')}
                    </AppText>
                )}
                {!isEmpty && size && (
                    <BarChart
                        accessibilityLabel={summary}
                        data={bars.map(({ label, amountPaise }) => ({
                            label,
                            rupees: amountPaise / PAISE_PER_RUPEE,
                        }))}
                        xKey="label"
                        yKey="rupees"
                        width={size.width}
                        height={CHART_HEIGHT}
                        barRadius={6}
                        formatYLabel={(rupees) =>
                            formatRupees(Math.round(rupees * PAISE_PER_RUPEE))
                        }
                        theme={{
                            background: colours.surface,
                            plotBackground: colours.surface,
                            grid: colours.line,
                            axis: colours.line,
                            text: colours.ink,
                            mutedText: colours.muted,
                            series: [colours.primary],
                            typography: { fontFamily },
                        }}
                    />
                )}
            </View>
        </Card>
    );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../functions/domain/money';
import { formatRefundReason } from '../../helpers/paymentText';
import useCheckout from '../../hooks/useCheckout';
import { useIsOffline } from '../../stores/connection';
import PersonRow from '../people/PersonRow';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import OfflineBanner from '../ui/OfflineBanner';
import ScrollBody from '../ui/ScrollBody';
import SwitchRow from '../ui/SwitchRow';
import TotalsCard from './TotalsCard';

export default function CheckoutBody({ task, terms }) {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const [initialPaise] = useState(terms.amountPaise);
    const { totals, credits, useCredit, setUseCredit, pay, isPaying, error, outcome, payment } =
        useCheckout(task, terms);
    // After 'paid' the screen closes as soon as the task's listener fires.
    const isBusy = isPaying || outcome === 'paid';
    const canRetry = !isBusy && Boolean(error ?? outcome);
    return (
        <ScrollBody
            footer={
                <>
                    <OfflineBanner message={t('checkout.offline')} />
                    <ErrorBanner error={error} />
                    {outcome && !isBusy && (
                        <Banner
                            tone={outcome === 'failed' ? 'danger' : 'attention'}
                            message={
                                payment?.refundReason
                                    ? formatRefundReason(payment)
                                    : t(`checkout.outcomes.${outcome}`)
                            }
                        />
                    )}
                    <Button
                        icon={canRetry ? 'refresh' : 'lock'}
                        label={
                            canRetry
                                ? `${t('common.retry')} · ${formatRupees(totals.totalPaise)}`
                                : t('checkout.pay', { amount: totals.totalPaise })
                        }
                        isLoading={isBusy}
                        disabled={isOffline}
                        onPress={pay}
                    />
                </>
            }
        >
            {terms.amountPaise !== initialPaise && <Banner message={t('errors.offerChanged')} />}
            <Card>
                <AppText variant="heading">{task.title}</AppText>
                <PersonRow userId={terms.helperId} />
            </Card>
            {credits > 0 && (
                <Card>
                    <SwitchRow
                        label={t('checkout.useCredit')}
                        hint={t('checkout.creditBalance', { count: credits })}
                        value={useCredit}
                        disabled={isBusy}
                        onChange={setUseCredit}
                    />
                </Card>
            )}
            <TotalsCard totals={totals} />
            <Banner tone="positive" icon="shield-check" message={t('checkout.held')} />
        </ScrollBody>
    );
}

const assert = require('node:assert/strict');
const { REFERRAL_REWARD_CREDITS } = require('../../functions/domain/inviteCode');
const { feeFor } = require('../../functions/domain/money');
const { ACTIVE_STATUSES } = require('../../functions/domain/taskStates');

function filterBy(records, fields) {
    return records.filter((record) =>
        Object.entries(fields).every(([name, value]) => record[name] === value),
    );
}

function sumValues(values) {
    return values.reduce((sum, value) => sum + value, 0);
}

function sumField(records, field = 'amountPaise') {
    return sumValues(records.map((record) => record[field]));
}

function listKeptPayments(payments, fields) {
    return filterBy(payments, fields).filter(({ status }) => ['paid', 'released'].includes(status));
}

function findDisbursement({ disbursements }, { reference }) {
    return disbursements.find((disbursement) => disbursement.reference === reference);
}

/** Tests whether support or the poster's bank moved the money instead of the processor. */
function isSettledExternally({ captures }, transfer) {
    const { status } = captures.find(({ id }) => id === transfer.gatewayPaymentId);
    return Boolean(
        transfer.isSettledManually || (transfer.isSettledByChargeback && status === 'charged_back'),
    );
}

function listUnreportedCaptures({ captures, payments }) {
    const knownIds = payments.flatMap(({ capturedAttemptIds }) => capturedAttemptIds);
    return captures.filter(({ id }) => !knownIds.includes(id));
}

function assertMoneyConserved(snapshot) {
    const { captures, disbursements, payments, transfers } = snapshot;
    const sent = [
        ...disbursements,
        ...transfers.filter((transfer) => isSettledExternally(snapshot, transfer)),
    ];
    const totals = {
        held: sumField(filterBy(payments, { status: 'paid' }), 'totalPaise'),
        refunded: sumField(filterBy(sent, { kind: 'refund' })),
        paidOut: sumField(filterBy(sent, { kind: 'payout' })),
        owed: sumField(
            transfers.filter(
                (transfer) => !sent.includes(transfer) && !findDisbursement(snapshot, transfer),
            ),
        ),
        fees: sumField(filterBy(payments, { status: 'released' }), 'feePaise'),
    };
    const collected = sumField(captures) - sumField(listUnreportedCaptures(snapshot));
    assert.ok(
        collected === sumValues(Object.values(totals)),
        `collected ${collected} is not the sum of ${JSON.stringify(totals)}`,
    );
}

function assertNothingSentTwice(snapshot) {
    const { captures, disbursements, transfers } = snapshot;
    for (const { id } of captures) {
        const kinds = filterBy(transfers, { gatewayPaymentId: id }).map(({ kind }) => kind);
        assert.ok(kinds.length <= 1, `Attempt ${id} has transfers of kinds ${kinds}`);
    }
    for (const { id, reference } of disbursements) {
        const [transfer] = filterBy(transfers, { reference });
        assert.ok(
            transfer && !isSettledExternally(snapshot, transfer),
            `The processor sent ${id}, which no transfer accounts for`,
        );
    }
}

function assertPaymentsMatchTasks({ tasks, payments }) {
    for (const { id: taskId, status, agreedPaise } of tasks) {
        const summarisePayments = (paymentStatus) => {
            const matches = filterBy(payments, { taskId, status: paymentStatus });
            return {
                jobPaymentCount: filterBy(matches, { extraId: null }).length,
                amountPaise: sumField(matches),
            };
        };
        const getExpectedSummary = (hasMoney) => ({
            jobPaymentCount: Number(hasMoney),
            amountPaise: hasMoney ? agreedPaise : 0,
        });
        assert.deepEqual(
            { status, held: summarisePayments('paid'), released: summarisePayments('released') },
            {
                status,
                held: getExpectedSummary(ACTIVE_STATUSES.includes(status)),
                released: getExpectedSummary(status === 'completed'),
            },
        );
    }
}

function assertFeesMatchTotals({ tasks, payments }) {
    for (const { id: taskId, agreedPaise } of tasks) {
        const keptPayments = listKeptPayments(payments, { taskId });
        const feePaise = sumField(keptPayments, 'feePaise') + sumField(keptPayments, 'waivedPaise');
        const expectedPaise = keptPayments.length > 0 ? feeFor(agreedPaise) : 0;
        assert.ok(
            feePaise === expectedPaise,
            `Task ${taskId} has fees and waivers of ${feePaise}, expected ${expectedPaise}`,
        );
    }
    for (const { id, creditsUsed, feePaise, waivedPaise } of payments) {
        assert.ok(
            creditsUsed > 0 ? waivedPaise > 0 && feePaise === 0 : waivedPaise === 0,
            `Payment ${id} has ${JSON.stringify({ creditsUsed, feePaise, waivedPaise })}`,
        );
    }
}

function assertExtrasPaidOnce({ payments }) {
    for (const { extraId } of payments.filter((payment) => payment.extraId)) {
        const paymentCount = listKeptPayments(payments, { extraId }).length;
        assert.ok(paymentCount <= 1, `Extra ${extraId} has ${paymentCount} kept payments`);
    }
}

function assertCreditsMatchEntries({ accounts, creditEntries, payments, referrals }) {
    for (const { id: userId, credits } of accounts) {
        const entrySum = sumField(filterBy(creditEntries, { userId }), 'delta');
        const earned =
            REFERRAL_REWARD_CREDITS *
            filterBy(referrals, { referrerId: userId, status: 'rewarded' }).length;
        const spent = sumField(listKeptPayments(payments, { posterId: userId }), 'creditsUsed');
        assert.ok(
            credits >= 0 && credits === entrySum && credits === earned - spent,
            `User ${userId} has ${JSON.stringify({ credits, entrySum, earned, spent })}`,
        );
    }
}

function assertReferralsMatchTasks({ referrals, tasks }) {
    const userIds = filterBy(tasks, { status: 'completed' }).flatMap((task) => [
        task.posterId,
        task.helperId,
    ]);
    for (const { id, status } of referrals) {
        const expectedStatus = userIds.includes(id) ? 'rewarded' : 'pending';
        assert.ok(
            status === expectedStatus,
            `Referral ${id} is ${status}, expected ${expectedStatus}`,
        );
    }
}

function assertEarningsMatchTransfers({ earnings, payments, transfers }) {
    for (const { id: userId, weeks, months, ...totals } of earnings) {
        const payouts = filterBy(transfers, { userId, kind: 'payout' });
        const paidPaise = sumField(filterBy(payouts, { status: 'arrived' }));
        const releasedPaise = sumField(
            filterBy(payments, { helperId: userId, status: 'released' }),
        );
        assert.deepEqual(
            {
                ...totals,
                weeksPaise: sumValues(Object.values(weeks)),
                monthsPaise: sumValues(Object.values(months)),
            },
            {
                heldPaise: sumField(filterBy(payments, { helperId: userId, status: 'paid' })),
                owedPaise: releasedPaise - paidPaise,
                paidPaise,
                weeksPaise: releasedPaise,
                monthsPaise: releasedPaise,
            },
        );
    }
}

/** Throws if `snapshot` violates a rule that holds after every step, whatever the faults. */
function assertInvariants(snapshot) {
    assertNothingSentTwice(snapshot);
    assertMoneyConserved(snapshot);
    assertPaymentsMatchTasks(snapshot);
    assertFeesMatchTotals(snapshot);
    assertExtrasPaidOnce(snapshot);
    assertCreditsMatchEntries(snapshot);
    assertReferralsMatchTasks(snapshot);
    assertEarningsMatchTransfers(snapshot);
}

/** Throws unless all money in `snapshot` has arrived or is in support's queue. */
function assertSettled(snapshot) {
    const { captures, payments, supportCases, tasks, transfers } = snapshot;
    const hasCase = (fields) => filterBy(supportCases, fields).length > 0;
    const [unreported] = listUnreportedCaptures(snapshot);
    assert.ok(!unreported, `No payment records the captured attempt ${unreported?.id}`);

    for (const { id, status } of tasks.filter((task) => ACTIVE_STATUSES.includes(task.status))) {
        assert.ok(
            hasCase({ subjectId: id, status: 'open' }),
            `Task ${id} is ${status} with no open case`,
        );
    }
    for (const transfer of transfers) {
        const { id, status } = transfer;
        const hasArrived =
            isSettledExternally(snapshot, transfer) ||
            findDisbursement(snapshot, transfer)?.status === 'arrived';
        assert.ok(
            hasArrived === (status === 'arrived'),
            `Transfer ${id} is ${status}, but hasArrived is ${hasArrived}`,
        );
        const hasOpenCase = hasCase({ subjectId: id, status: 'open' });
        assert.ok(
            hasArrived !== hasOpenCase,
            `Transfer ${id} is ${status}, but hasOpenCase is ${hasOpenCase}`,
        );
    }
    for (const { id } of filterBy(captures, { status: 'charged_back' })) {
        const payment = payments.find(({ capturedAttemptIds }) => capturedAttemptIds.includes(id));
        assert.ok(
            hasCase({ subjectId: payment.id }),
            `The chargeback of attempt ${id} has no case`,
        );
    }
}

module.exports = { assertInvariants, assertSettled };

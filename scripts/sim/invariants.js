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
        fees: sumValues(
            filterBy(payments, { status: 'released', creditsUsed: 0 }).map(({ amountPaise }) =>
                feeFor(amountPaise),
            ),
        ),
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
    for (const { id: taskId, status } of tasks) {
        const countPayments = (paymentStatus) =>
            filterBy(payments, { taskId, status: paymentStatus }).length;
        assert.deepEqual(
            { status, heldCount: countPayments('paid'), releasedCount: countPayments('released') },
            {
                status,
                heldCount: Number(ACTIVE_STATUSES.includes(status)),
                releasedCount: Number(status === 'completed'),
            },
        );
    }
}

function assertCreditsMatchEntries({ accounts, creditEntries, payments, referrals }) {
    for (const { id: userId, credits } of accounts) {
        const entrySum = sumField(filterBy(creditEntries, { userId }), 'delta');
        const earned =
            REFERRAL_REWARD_CREDITS *
            filterBy(referrals, { referrerId: userId, status: 'rewarded' }).length;
        const keptPayments = filterBy(payments, { posterId: userId }).filter(({ status }) =>
            ['paid', 'released'].includes(status),
        );
        const spent = sumField(keptPayments, 'creditsUsed');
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

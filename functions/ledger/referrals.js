const { getMonthKey } = require('../domain/indiaTime');
const { REFERRAL_REWARD_CREDITS } = require('../domain/inviteCode');
const { addNotice } = require('../notices/notices');
const { queueSupportMail } = require('../notices/supportMail');
const { getCollection, getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');
const { addCreditEntry } = require('./credits');

const USUAL_MONTHLY_REWARDS = 5;

async function reportUnusualReferrer(transaction, referrerId, rewardMonth, newRewardCount) {
    const earlierCount = await transaction.count(
        getCollection('referrals')
            .where('referrerId', '==', referrerId)
            .where('rewardMonth', '==', rewardMonth)
            .limit(USUAL_MONTHLY_REWARDS),
    );
    if (earlierCount + newRewardCount > USUAL_MONTHLY_REWARDS) {
        await queueSupportMail(transaction, {
            id: `referrals_${referrerId}_${rewardMonth}`,
            templateKey: 'unusualReferrals',
            variables: { referrerId, month: rewardMonth, limit: USUAL_MONTHLY_REWARDS },
        });
    }
}

/** Rewards the referrer of each of `userIds` whose referral is still pending. */
async function rewardReferrals(transaction, userIds) {
    const referrals = await Promise.all(
        userIds.map((userId) => transaction.get(getRef('referrals', userId))),
    );
    const pendingReferrals = referrals.filter((referral) => referral?.status === 'pending');
    const rewardedAt = getNow();
    const rewardMonth = getMonthKey(rewardedAt.getTime());

    for (const { id, referrerId } of pendingReferrals) {
        transaction.update(getRef('referrals', id), {
            status: 'rewarded',
            rewardedAt,
            rewardMonth,
        });
        addCreditEntry(transaction, {
            userId: referrerId,
            delta: REFERRAL_REWARD_CREDITS,
            reason: 'referral',
            refId: id,
        });
        addNotice(transaction, referrerId, {
            type: 'referralReward',
            values: { credits: REFERRAL_REWARD_CREDITS },
            link: 'credits',
        });
        const newRewards = pendingReferrals.filter((other) => other.referrerId === referrerId);
        await reportUnusualReferrer(transaction, referrerId, rewardMonth, newRewards.length);
    }
}

module.exports = { rewardReferrals };

const { deleteField, serverTimestamp } = require('firebase/firestore');
const { RADII_KM } = require('../../../functions/domain/alertSettings');
const { CATEGORIES } = require('../../../functions/domain/categories');
const { HOUR_MS } = require('../../../functions/domain/durations');
const { SERVICE_BOUNDS } = require('../../../functions/domain/geo');
const { LANGUAGES } = require('../../../functions/domain/languages');
const { TERMS_VERSION } = require('../../../functions/domain/legal');
const { MAX_VOICE_SECS } = require('../../../functions/domain/media');
const { MAX_AMOUNT_PAISE, MIN_AMOUNT_PAISE } = require('../../../functions/domain/money');
const {
    MAX_OFFER_MESSAGE_LENGTH,
    MAX_PENDING_OFFERS,
} = require('../../../functions/domain/offerSchema');
const { MAX_NAME_LENGTH, MIN_NAME_LENGTH } = require('../../../functions/domain/profileSchema');
const {
    MAX_AREA_NAME_LENGTH,
    MAX_DEADLINE_OFFSET_MS,
} = require('../../../functions/domain/taskSchema');
const { createOffer, getUploadUrl } = require('./fixtures');
const { requests } = require('./requests');
const { setUpRules } = require('./setUpRules');

const { isAllowed, mergeDocuments } = setUpRules();

// Three bytes a character, so that a limit counted in bytes fails.
function createText(length) {
    return 'క'.repeat(length);
}

describe('users/{userId}', () => {
    const PHOTO_URL = 'https://media.example/poster/upload1.jpg';
    const canUpdateProfile = (fields) =>
        isAllowed('poster', requests.update('users/poster', fields));

    async function canAttachPhoto(photoUrl, uploadFields) {
        await mergeDocuments({
            'uploads/upload1': {
                url: PHOTO_URL,
                ownerId: 'poster',
                isRemoving: false,
                ...uploadFields,
            },
        });
        return canUpdateProfile({ photoUrl });
    }

    test.each([
        ['the shortest name', { name: createText(MIN_NAME_LENGTH) }],
        ['the longest name', { name: createText(MAX_NAME_LENGTH) }],
        ['every category as a skill', { skills: CATEGORIES }],
    ])('accepts %s', async (_, fields) => {
        expect(await canUpdateProfile(fields)).toBe(true);
    });

    test.each([
        ['a shorter name', { name: createText(MIN_NAME_LENGTH - 1) }],
        ['a longer name', { name: createText(MAX_NAME_LENGTH + 1) }],
        ['a name of spaces', { name: '     ' }],
        ['an unknown skill', { skills: ['astronaut'] }],
        ['more skills than categories', { skills: [...CATEGORIES, 'cook'] }],
        ['a rating', { ratingAvg: 5 }],
        ['a work record', { jobsDone: 99 }],
        ['a late cancellation count', { lateCancellationCount: 0 }],
        ['the end of a mute', { mutedUntil: new Date(0) }],
        ['the end of a settings mute', { settingsMutedUntil: new Date(0) }],
        ['a role', { support: true }],
        ['the deleted flag', { deleted: true }],
        ['removing the suspended flag', { suspended: deleteField() }],
    ])('refuses %s', async (_, fields) => {
        expect(await canUpdateProfile(fields)).toBe(false);
    });

    test("accepts the owner's upload as the photo", async () => {
        expect(await canAttachPhoto(PHOTO_URL, {})).toBe(true);
    });

    test.each([
        ["another user's upload", PHOTO_URL, { ownerId: 'helper' }],
        ['an upload that is being removed', PHOTO_URL, { isRemoving: true }],
        ['an unregistered upload', 'https://media.example/poster/upload2.jpg', {}],
        ['another host', 'https://other.example/poster/upload1.jpg', {}],
        ['a voice note', PHOTO_URL.replace('jpg', 'm4a'), { url: PHOTO_URL.replace('jpg', 'm4a') }],
    ])('refuses %s as the photo', async (_, photoUrl, uploadFields) => {
        expect(await canAttachPhoto(photoUrl, uploadFields)).toBe(false);
    });
});

describe('users/{userId}/private/account', () => {
    const { south, north, west, east } = SERVICE_BOUNDS;
    const longestName = createText(MAX_AREA_NAME_LENGTH);
    const longerName = createText(MAX_AREA_NAME_LENGTH + 1);
    const createUserIds = (count) => Array.from({ length: count }, (_, index) => `user${index}`);
    const canUpdateAccount = (fields) =>
        isAllowed('poster', requests.update('users/poster/private/account', fields));

    test.each([
        ...LANGUAGES.map((language) => [`language ${language}`, { language }]),
        ...RADII_KM.map((radiusKm) => [
            `a ${radiusKm} km alert radius`,
            { 'alerts.radiusKm': radiusKm },
        ]),
        ['the first and last quiet hours', { 'alerts.quietFromHour': 0, 'alerts.quietToHour': 23 }],
        ['500 blocks', { blockedIds: createUserIds(500) }],
        ['the current terms', { termsVersion: TERMS_VERSION, termsAcceptedAt: serverTimestamp() }],
        ['the south-west corner', { homeLat: south, homeLng: west }],
        ['the north-east corner', { homeLat: north, homeLng: east }],
        [
            'the longest area names',
            {
                homeLabel: longestName,
                homeNames: { en: longestName, hi: longestName, te: longestName },
            },
        ],
    ])('accepts %s', async (_, fields) => {
        expect(await canUpdateAccount(fields)).toBe(true);
    });

    test.each([
        ['an unknown language', { language: 'fr' }],
        ['a home too far south', { homeLat: south - 0.01 }],
        ['a home too far north', { homeLat: north + 0.01 }],
        ['a home too far west', { homeLng: west - 0.01 }],
        ['a home too far east', { homeLng: east + 0.01 }],
        ['an empty label', { homeLabel: '', 'homeNames.en': '' }],
        ['a longer label', { homeLabel: longerName, 'homeNames.en': longerName }],
        ['an English name that is not the label', { 'homeNames.en': 'Kondapur' }],
        ['a longer Hindi name', { 'homeNames.hi': longerName }],
        ['a longer Telugu name', { 'homeNames.te': longerName }],
        ['a name in an unknown language', { 'homeNames.fr': 'Madhapur' }],
        ['another alert radius', { 'alerts.radiusKm': 3000 }],
        ['quiet hours from 24', { 'alerts.quietFromHour': 24 }],
        ['quiet hours to -1', { 'alerts.quietToHour': -1 }],
        ['a fractional quiet hour', { 'alerts.quietToHour': 6.5 }],
        ...['isAvailable', 'includesOnline', 'hasQuietHours'].map((name) => [
            `a string as ${name}`,
            { [`alerts.${name}`]: 'yes' },
        ]),
        ['an unknown alert setting', { 'alerts.isFirst': true }],
        ['a missing alert setting', { 'alerts.radiusKm': deleteField() }],
        ['501 blocks', { blockedIds: createUserIds(501) }],
        ['an oversized blocked id', { blockedIds: ['a'.repeat(40000)] }],
        ['a string as blockedIds', { blockedIds: 'helper' }],
        ['a map as blockedIds', { blockedIds: { helper: true } }],
        ['removing blockedIds', { blockedIds: deleteField() }],
        ['a backdated consent', { termsVersion: TERMS_VERSION, termsAcceptedAt: new Date(0) }],
        ['a string as termsVersion', { termsVersion: '1', termsAcceptedAt: serverTimestamp() }],
        ['a suspension id', { suspensionId: null }],
        ['credits', { credits: 99 }],
        ['a phone number', { phone: '+918123456789' }],
        ['a payee', { payoutAccountId: 'payee1' }],
        ['a referrer', { referredBy: 'helper' }],
        ['an invite code', { inviteCode: 'KRST2468' }],
    ])('refuses %s', async (_, fields) => {
        expect(await canUpdateAccount(fields)).toBe(false);
    });
});

describe('users/{userId}/readMarkers', () => {
    test.each([
        ['an unknown marker', 'other', { readAt: serverTimestamp() }],
        ['a thread on no task', 'unknown_poster', { readAt: serverTimestamp() }],
        ['a thread with an empty task id', '_poster', { readAt: serverTimestamp() }],
        ['an extra field', 'notices', { readAt: serverTimestamp(), note: '' }],
        ['a time that is no timestamp', 'notices', { readAt: 1 }],
    ])('refuses %s', async (_, markerId, fields) => {
        expect(
            await isAllowed('poster', requests.set(`users/poster/readMarkers/${markerId}`, fields)),
        ).toBe(false);
    });

    test("refuses a marker on other users' thread", async () => {
        const request = requests.set('users/stranger/readMarkers/assigned_helper', {
            readAt: serverTimestamp(),
        });
        expect(await isAllowed('stranger', request)).toBe(false);
    });
});

describe('users/{userId}/pushTokens', () => {
    test.each([
        ['an empty token', { token: '' }],
        ['an oversized token', { token: 'a'.repeat(4097) }],
        ["the client's updatedAt", { updatedAt: new Date(0) }],
        ['an extra field', { userId: 'helper' }],
    ])('refuses %s', async (_, fields) => {
        const request = requests.set('users/poster/pushTokens/hash2', {
            token: 'token2',
            updatedAt: serverTimestamp(),
            ...fields,
        });
        expect(await isAllowed('poster', request)).toBe(false);
    });
});

describe('creating in offers', () => {
    const voiceUrl = getUploadUrl('helper', 'm4a');
    const latestTimeMs = Date.now() + MAX_DEADLINE_OFFSET_MS;
    const canCreateOffer = (fields) =>
        isAllowed('helper', requests.set('offers/open_helper', createOffer('helper', fields)));

    test.each([
        ['the lowest amount', { amountPaise: MIN_AMOUNT_PAISE }],
        ['the highest amount', { amountPaise: MAX_AMOUNT_PAISE }],
        ['the longest voice note', { voiceUrl, voiceSecs: MAX_VOICE_SECS }],
        ['the latest time', { availableAt: new Date(latestTimeMs) }],
        ['the longest message', { message: createText(MAX_OFFER_MESSAGE_LENGTH) }],
    ])('accepts %s', async (_, fields) => {
        expect(await canCreateOffer(fields)).toBe(true);
    });

    test.each([
        ['a lower amount', { amountPaise: MIN_AMOUNT_PAISE - 1 }],
        ['a higher amount', { amountPaise: MAX_AMOUNT_PAISE + 1 }],
        ['a fraction of a paisa', { amountPaise: 80000.5 }],
        ['a longer message', { message: createText(MAX_OFFER_MESSAGE_LENGTH + 1) }],
        ['a longer voice note', { voiceUrl, voiceSecs: MAX_VOICE_SECS + 1 }],
        ["another user's voice note", { voiceUrl: getUploadUrl('poster', 'm4a'), voiceSecs: 7 }],
        ['a later time', { availableAt: new Date(latestTimeMs + HOUR_MS) }],
        ['a time that is no timestamp', { availableAt: 1 }],
        ['the accepted status', { status: 'accepted' }],
        ['another poster', { posterId: 'stranger' }],
        ['another revision', { taskRevision: 2 }],
        ["the client's createdAt", { createdAt: new Date(0) }],
        ["the client's updatedAt", { updatedAt: new Date(0) }],
        ['an extra field', { isFeatured: true }],
    ])('refuses %s', async (_, fields) => {
        expect(await canCreateOffer(fields)).toBe(false);
    });

    test.each([
        ['is cancelled', { status: 'cancelled' }],
        ['is past its deadline', { deadline: new Date(0) }],
        ['has another fixed budget', { negotiable: false, budgetPaise: 70000 }],
        ['has MAX_PENDING_OFFERS', { offerCount: MAX_PENDING_OFFERS }],
    ])('refuses a task that %s', async (_, taskFields) => {
        await mergeDocuments({ 'tasks/open': taskFields });
        expect(await canCreateOffer()).toBe(false);
    });

    test.each([
        ['has this fixed budget', { negotiable: false }],
        ['has room for one more offer', { offerCount: MAX_PENDING_OFFERS - 1 }],
    ])('accepts a task that %s', async (_, taskFields) => {
        await mergeDocuments({ 'tasks/open': taskFields });
        expect(await canCreateOffer()).toBe(true);
    });

    test("refuses the task's own poster", async () => {
        expect(
            await isAllowed('poster', requests.set('offers/open_poster', createOffer('poster'))),
        ).toBe(false);
    });

    test('refuses a second offer under another id', async () => {
        expect(
            await isAllowed('bidder', requests.set('offers/open_bidder2', createOffer('bidder'))),
        ).toBe(false);
    });
});

describe('updating in offers', () => {
    const canUpdateOffer = (actor, fields) =>
        isAllowed(
            actor,
            requests.update('offers/open_bidder', { updatedAt: serverTimestamp(), ...fields }),
        );

    test.each([
        ['bidder', 'accepting', { status: 'accepted' }],
        ['poster', 'accepting', { status: 'accepted' }],
        ['poster', 'declining', { status: 'declined' }],
        ['bidder', 'a lower amount than allowed', { amountPaise: MIN_AMOUNT_PAISE - 1 }],
        ['bidder', 'a new createdAt', { createdAt: serverTimestamp() }],
        ['bidder', 'another helper', { helperId: 'helper' }],
        ['bidder', 'a withdrawal that changes the amount', { status: 'withdrawn', amountPaise: 1 }],
        ['bidder', 'a backdated withdrawal', { status: 'withdrawn', updatedAt: new Date(1) }],
    ])('refuses the %s %s', async (actor, _, fields) => {
        expect(await canUpdateOffer(actor, fields)).toBe(false);
    });

    test('refuses withdrawing an accepted offer', async () => {
        await mergeDocuments({ 'offers/open_bidder': { status: 'accepted' } });
        expect(await canUpdateOffer('bidder', { status: 'withdrawn' })).toBe(false);
    });

    test.each(['withdrawn', 'declined'])(
        'renews a %s offer only at the current revision',
        async (status) => {
            await mergeDocuments({
                'offers/open_bidder': { status },
                'tasks/open': { revision: 2 },
            });
            expect(await canUpdateOffer('bidder', { status: 'pending' })).toBe(false);
            expect(await canUpdateOffer('bidder', { status: 'pending', taskRevision: 2 })).toBe(
                true,
            );
        },
    );
});

test.each([
    ['pending', true],
    ['withdrawn', false],
])('at MAX_PENDING_OFFERS, saving a %s offer again is allowed: %s', async (status, expected) => {
    await mergeDocuments({
        'tasks/open': { offerCount: MAX_PENDING_OFFERS },
        'offers/open_bidder': { status },
    });
    const request = requests.update('offers/open_bidder', {
        status: 'pending',
        updatedAt: serverTimestamp(),
    });
    expect(await isAllowed('bidder', request)).toBe(expected);
});

const { deleteField, serverTimestamp } = require('firebase/firestore');
const { CATEGORIES } = require('../../../functions/domain/categories');
const { SERVICE_BOUNDS } = require('../../../functions/domain/geo');
const { LANGUAGES } = require('../../../functions/domain/languages');
const { MAX_AMOUNT_PAISE, MIN_AMOUNT_PAISE } = require('../../../functions/domain/money');
const {
    MAX_OFFER_MESSAGE_LENGTH,
    MAX_PENDING_OFFERS,
} = require('../../../functions/domain/offerSchema');
const { MAX_NAME_LENGTH, MIN_NAME_LENGTH } = require('../../../functions/domain/profileSchema');
const { MAX_AREA_NAME_LENGTH } = require('../../../functions/domain/taskSchema');
const { createOffer } = require('./fixtures');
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
    const canUpdateAccount = (fields) =>
        isAllowed('poster', requests.update('users/poster/private/account', fields));

    test.each([
        ...LANGUAGES.map((language) => [`language ${language}`, { language }]),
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
        ['an extra field', 'notices', { readAt: serverTimestamp(), note: '' }],
        ['a time that is no timestamp', 'notices', { readAt: 1 }],
    ])('refuses %s', async (_, markerId, fields) => {
        expect(
            await isAllowed('poster', requests.set(`users/poster/readMarkers/${markerId}`, fields)),
        ).toBe(false);
    });
});

describe('creating in offers', () => {
    const canCreateOffer = (fields) =>
        isAllowed('helper', requests.set('offers/open_helper', createOffer('helper', fields)));

    test.each([
        ['the lowest amount', { amountPaise: MIN_AMOUNT_PAISE }],
        ['the highest amount', { amountPaise: MAX_AMOUNT_PAISE }],
        ['the longest message', { message: createText(MAX_OFFER_MESSAGE_LENGTH) }],
    ])('accepts %s', async (_, fields) => {
        expect(await canCreateOffer(fields)).toBe(true);
    });

    test.each([
        ['a lower amount', { amountPaise: MIN_AMOUNT_PAISE - 1 }],
        ['a higher amount', { amountPaise: MAX_AMOUNT_PAISE + 1 }],
        ['a fraction of a paisa', { amountPaise: 80000.5 }],
        ['a longer message', { message: createText(MAX_OFFER_MESSAGE_LENGTH + 1) }],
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

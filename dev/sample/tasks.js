// `poster`, `helper` and the first element of an offer are keys of PEOPLE; `area` is a key of
// AREAS, and a task without one is online. An offer is [helper, rupees, message], and a chat
// message is [sender, content].

// prettier-ignore
const COMPLETED_TASKS = [
    { poster: 'vikram', helper: 'ramesh', category: 'plumber', area: 'gachibowli', rupees: 650, title: 'Replace the flush tank valve', stars: 5, comment: 'Came within the hour and had the right part with him.' },
    { poster: 'ananya', helper: 'srinivas', category: 'electrician', area: 'madhapur', rupees: 500, title: 'Install two ceiling fans', stars: 5, comment: 'Neat wiring, and he cleaned up afterwards.' },
    { poster: 'lakshmi', helper: 'ramesh', category: 'plumber', area: 'kukatpally', rupees: 1200, title: 'వాటర్ ట్యాంక్ పైపు మార్చాలి', stars: 5, comment: 'చెప్పిన సమయానికి వచ్చారు. పని చాలా బాగా చేశారు.' },
    { poster: 'pooja', helper: 'ramesh', category: 'appliance_repair', area: 'banjaraHills', rupees: 900, title: 'गीज़र से पानी टपक रहा है', stars: 4, comment: 'काम अच्छा किया, बस आने में थोड़ी देर हुई।' },
    { poster: 'vikram', helper: 'imran', category: 'carpenter', area: 'gachibowli', rupees: 1500, title: 'Assemble a king-size bed', stars: 4, comment: 'Solid work at a fair price.' },
    { poster: 'ananya', helper: 'ramesh', category: 'plumber', area: 'madhapur', rupees: 450, title: 'Unblock the balcony drain', stars: 5, comment: 'Polite and quick. He explained what caused it.' },
    { poster: 'pooja', helper: 'sunita', category: 'cook', area: 'banjaraHills', rupees: 1800, title: 'पूजा के लिए 20 लोगों का खाना', stars: 5, comment: 'सबको खाना बहुत पसंद आया।' },
    { poster: 'vikram', helper: 'ramesh', category: 'plumber', area: 'gachibowli', rupees: 2200, title: 'Fit a new shower and mixer', stars: 5, comment: 'Second time with Ramesh. Just as good.' },
];

// prettier-ignore
const CURRENT_TASKS = [
    { status: 'expired', poster: 'ananya', category: 'errands', area: 'madhapur', rupees: 150, title: 'Collect a parcel from the post office' },
    { status: 'cancelled', poster: 'ananya', helper: 'vikram', category: 'driver', area: 'madhapur', rupees: 900, title: 'Drive my parents to the airport' },
    { status: 'disputed', poster: 'ananya', helper: 'imran', category: 'painter', area: 'madhapur', rupees: 3500, title: 'Repaint the study wall', description: 'One wall, about 12 by 10 feet, two coats.', chat: [['ananya', { text: 'Two coats, please.' }], ['imran', { phraseKey: 'yes' }]] },
    { status: 'done_pending', poster: 'ananya', helper: 'sunita', category: 'laundry_cleaning', area: 'madhapur', rupees: 1400, title: 'Deep-clean the kitchen', extra: { amountPaise: 25000, text: 'Degreaser for the chimney filters' } },
    { status: 'assigned', poster: 'ananya', helper: 'ramesh', category: 'appliance_repair', area: 'madhapur', rupees: 750, title: 'Washing machine does not drain', description: 'Front loader, six years old. It stops with water still in the drum.', chat: [['ramesh', { phraseKey: 'askWhen' }], ['ananya', { text: 'Any time after 4. The watchman knows that you are coming.' }], ['ramesh', { text: 'OK madam. Please keep the machine switched off until then.' }], ['ananya', { phraseKey: 'thanks' }]] },
    { poster: 'farah', category: 'driver', area: 'secunderabad', rupees: 1600, title: 'Driver for a day trip to Warangal', description: 'Our own car, a manual hatchback. We leave at 6 am.' },
    { poster: 'lakshmi', category: 'photographer', area: 'dilsukhnagar', rupees: 6000, title: 'బారసాల ఫంక్షన్‌కి ఫోటోగ్రాఫర్ కావాలి', description: 'ఉదయం 9 నుంచి మధ్యాహ్నం 1 వరకు. సుమారు 60 మంది వస్తారు.' },
    { poster: 'vikram', category: 'other', rupees: 1200, title: 'Translate a restaurant menu into Telugu', description: 'About 70 dishes, in a spreadsheet.', offers: [['farah', 1100, 'I can deliver it by tomorrow evening.']] },
    { poster: 'pooja', category: 'photographer', rupees: 900, title: 'शादी की 40 फ़ोटो एडिट करनी हैं', description: 'रंग और रोशनी ठीक करनी है।' },
    { poster: 'farah', category: 'errands', rupees: 400, isFixed: true, title: 'Type up 25 pages of handwritten notes' },
    { poster: 'vikram', category: 'mechanic', area: 'gachibowli', rupees: 500, title: 'Scooter will not start', description: 'It is in the basement parking. The battery is new.' },
    { poster: 'pooja', category: 'beautician', area: 'banjaraHills', rupees: 2500, title: 'सगाई के लिए मेकअप और मेहंदी', description: 'घर पर आना होगा। दो लोगों के लिए।' },
    { poster: 'farah', category: 'painter', area: 'ameerpet', rupees: 12000, title: 'Paint a 2BHK before we move in', description: 'The flat is empty. We will buy the paint.' },
    { poster: 'vikram', category: 'laundry_cleaning', area: 'kondapur', rupees: 1100, title: 'Shampoo a five-seater sofa' },
    { poster: 'lakshmi', category: 'appliance_repair', area: 'kukatpally', rupees: 700, title: 'ఫ్రిజ్ చల్లబడటం లేదు', description: 'డబుల్ డోర్ ఫ్రిజ్. నిన్నటి నుంచి కూలింగ్ లేదు.', offers: [['ramesh', 650, 'I can check it this evening.']] },
    { poster: 'farah', category: 'errands', area: 'madhapur', rupees: 200, isFixed: true, title: 'Bring medicines to my grandmother' },
    { poster: 'vikram', category: 'carpenter', area: 'jubileeHills', rupees: 850, title: 'Wardrobe door has come off its hinges' },
    { poster: 'pooja', category: 'cook', area: 'kondapur', rupees: 1500, title: '12 लोगों के लिए रात का खाना बनाना है', description: 'शाकाहारी खाना। सारा सामान घर पर है।' },
    { poster: 'lakshmi', category: 'electrician', area: 'madhapur', rupees: 400, title: 'స్విచ్ బోర్డు మార్చాలి', description: 'వంటగదిలో స్విచ్ బోర్డు నుంచి స్పార్క్ వస్తోంది.' },
    { poster: 'ananya', category: 'plumber', area: 'madhapur', rupees: 800, title: 'Kitchen tap is leaking', description: 'It drips all night, and the cabinet under the sink is getting wet.', offers: [['srinivas', 800, 'ఈ రోజు సాయంత్రం రాగలను.'], ['imran', 700, 'I am ten minutes away and can bring a new cartridge.']], chat: [['srinivas', { phraseKey: 'canDo' }], ['ananya', { phraseKey: 'counterOffer', phraseValue: 70000 }], ['srinivas', { phraseKey: 'sendPhoto' }]] },
];

// prettier-ignore
const REPORTS = [
    { reporter: 'pooja', target: 'ramesh', reason: 'other', text: 'He asked me to pay the extra in cash.', warning: 'Ask for extra money only in the app, never in cash.' },
    { reporter: 'farah', target: 'vikram', reason: 'spam', text: 'He keeps advertising his garage to me.' },
];

module.exports = { COMPLETED_TASKS, CURRENT_TASKS, REPORTS };

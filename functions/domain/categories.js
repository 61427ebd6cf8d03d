const CATEGORIES = [
    'errands',
    'laundry_cleaning',
    'electrician',
    'plumber',
    'carpenter',
    'mechanic',
    'painter',
    'appliance_repair',
    'photographer',
    'beautician',
    'cook',
    'driver',
    'other',
];

module.exports = { CATEGORIES };

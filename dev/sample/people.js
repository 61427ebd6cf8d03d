const { AREAS } = require('./areas');

// prettier-ignore
const PEOPLE = {
    ananya: { phone: '9000000001', name: 'Ananya Rao', home: AREAS.madhapur, summary: 'poster with 2 credits' },
    ramesh: { phone: '9000000002', name: 'Ramesh Yadav', home: AREAS.madhapur, skills: ['plumber', 'appliance_repair'], upiId: 'ramesh@okaxis', summary: 'plumber' },
    kavya: { phone: '9000000003', name: 'Kavya Menon', home: AREAS.ameerpet, isSupport: true, summary: 'support' },
    srinivas: { phone: '9000000004', name: 'శ్రీనివాస్ రెడ్డి', language: 'te', home: AREAS.kukatpally, skills: ['electrician', 'plumber'], upiId: 'srinivas@ybl', isReferred: true },
    sunita: { phone: '9000000005', name: 'सुनीता देवी', language: 'hi', home: AREAS.kondapur, skills: ['cook', 'laundry_cleaning'] },
    imran: { phone: '9000000006', name: 'Imran Qureshi', home: AREAS.jubileeHills, skills: ['carpenter', 'painter', 'plumber'], upiId: 'imran@oksbi' },
    lakshmi: { phone: '9000000007', name: 'లక్ష్మి ప్రసన్న', language: 'te', home: AREAS.kukatpally, skills: ['beautician'] },
    vikram: { phone: '9000000008', name: 'Vikram Shetty', home: AREAS.gachibowli, skills: ['driver', 'mechanic'] },
    pooja: { phone: '9000000009', name: 'पूजा अग्रवाल', language: 'hi', home: AREAS.banjaraHills },
    farah: { phone: '9000000010', name: 'Farah Siddiqui', home: AREAS.secunderabad, skills: ['photographer', 'other'], isReferred: true },
};

/** The accounts that the launcher and the dev panel suggest. */
const FEATURED_ACCOUNTS = Object.values(PEOPLE).filter(({ summary }) => summary);

module.exports = { FEATURED_ACCOUNTS, PEOPLE };

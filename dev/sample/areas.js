function createLocation(lat, lng, en, hi, te) {
    return { lat, lng, areaNames: { en, hi, te } };
}

const AREAS = {
    madhapur: createLocation(17.4483, 78.3915, 'Madhapur', 'माधापुर', 'మాదాపూర్'),
    kondapur: createLocation(17.4622, 78.3568, 'Kondapur', 'कोंडापुर', 'కొండాపూర్'),
    gachibowli: createLocation(17.4401, 78.3489, 'Gachibowli', 'गच्चीबौली', 'గచ్చిబౌలి'),
    jubileeHills: createLocation(17.4326, 78.4071, 'Jubilee Hills', 'जुबली हिल्स', 'జూబ్లీహిల్స్'),
    banjaraHills: createLocation(17.4156, 78.4347, 'Banjara Hills', 'बंजारा हिल्स', 'బంజారాహిల్స్'),
    kukatpally: createLocation(17.4849, 78.4138, 'Kukatpally', 'कूकटपल्ली', 'కూకట్‌పల్లి'),
    ameerpet: createLocation(17.4375, 78.4483, 'Ameerpet', 'अमीरपेट', 'అమీర్‌పేట్'),
    secunderabad: createLocation(17.4399, 78.4983, 'Secunderabad', 'सिकंदराबाद', 'సికింద్రాబాద్'),
    dilsukhnagar: createLocation(17.3688, 78.5247, 'Dilsukhnagar', 'दिलसुखनगर', 'దిల్‌సుఖ్‌నగర్'),
};

module.exports = { AREAS };

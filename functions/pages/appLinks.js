const { getService } = require('../services');

function sendAndroidAssociation(request, response) {
    const settings = getService('settings');
    response.json([
        {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
                namespace: 'android_app',
                package_name: settings.get('APP_ID'),
                sha256_cert_fingerprints: [settings.get('ANDROID_CERT_SHA256')],
            },
        },
    ]);
}

function sendAppleAssociation(request, response) {
    const settings = getService('settings');
    const appIDs = [`${settings.get('APPLE_TEAM_ID')}.${settings.get('APP_ID')}`];
    response.json({
        applinks: { details: [{ appIDs, components: [{ '/': '/task/*' }, { '/': '/invite/*' }] }] },
    });
}

module.exports = { sendAndroidAssociation, sendAppleAssociation };

const { readFileSync } = require('node:fs');
const path = require('node:path');
const mustache = require('mustache');
const { DEFAULT_LANGUAGE, LANGUAGES } = require('../domain/languages');
const { translateKey } = require('../runtime/translate');
const { getService } = require('../services');

const TEMPLATE = readFileSync(path.join(__dirname, 'page.mustache'), 'utf8');

function getPageLanguage(request) {
    if (LANGUAGES.includes(request.query.lang)) {
        return request.query.lang;
    }
    return request.acceptsLanguages(...LANGUAGES) || DEFAULT_LANGUAGE;
}

/** Sends a page with `title`, `summary` and a button that opens `appPath` in the app. */
function sendPage(request, response, { appPath, ...content }) {
    const language = getPageLanguage(request);
    const settings = getService('settings');
    response.set({
        'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
        'Cache-Control': 'public, max-age=60',
        Vary: 'Accept-Language',
    });
    response.send(
        mustache.render(TEMPLATE, {
            ...content,
            language,
            appName: translateKey(language, 'pages:appName'),
            appLink: {
                url: settings.get('APP_URL') + appPath,
                label: translateKey(language, 'pages:openApp'),
            },
            storeLinks: [
                {
                    url: settings.get('PLAY_STORE_URL'),
                    label: translateKey(language, 'pages:playStore'),
                },
                {
                    url: settings.get('APP_STORE_URL'),
                    label: translateKey(language, 'pages:appStore'),
                },
            ],
        }),
    );
}

module.exports = { getPageLanguage, sendPage };

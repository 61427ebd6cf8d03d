const { OPERATOR } = require('../domain/legal');
const { translate } = require('../runtime/translate');
const { getPageLanguage, sendPage } = require('./sendPage');

/** Creates the handler of `page`, which is one of LEGAL_PAGES. */
function createLegalPageHandler(page) {
    return (request, response) => {
        const language = getPageLanguage(request);
        const { sections, ...text } = translate(language, `legal:${page}`, {
            ...OPERATOR,
            returnObjects: true,
        });
        sendPage(request, response, {
            ...text,
            sections: Object.values(sections),
            contact: translate(language, 'legal:contact', OPERATOR),
            appPath: page === 'deletion' ? 'profile/delete' : '',
        });
    };
}

module.exports = { createLegalPageHandler };

const { OPERATOR } = require('../domain/legal');
const { translateKey } = require('../runtime/translate');
const { getPageLanguage, sendPage } = require('./sendPage');

/** Creates the handler of `page`, which is one of LEGAL_PAGES. */
function createLegalPageHandler(page) {
    return (request, response) => {
        const language = getPageLanguage(request);
        const { sections, ...text } = translateKey(language, `legal:${page}`, {
            ...OPERATOR,
            returnObjects: true,
        });
        sendPage(request, response, {
            ...text,
            sections: Object.values(sections),
            contact: translateKey(language, 'legal:contact', OPERATOR),
            appPath: page === 'deletion' ? 'profile/delete' : '',
        });
    };
}

module.exports = { createLegalPageHandler };

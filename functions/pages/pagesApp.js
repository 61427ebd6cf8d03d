const express = require('express');
const { LEGAL_PAGES } = require('../domain/legal');
const { sendAndroidAssociation, sendAppleAssociation } = require('./appLinks');
const { createLegalPageHandler } = require('./legalPages');
const { sendHomePage, sendInvitePage, sendNotFoundPage, sendTaskPage } = require('./linkPages');

// Express raises a URIError for a path parameter with invalid percent-encoding.
function handleMalformedUrl(error, request, response, next) {
    if (error instanceof URIError) {
        sendNotFoundPage(request, response);
    } else {
        next(error);
    }
}

const pagesApp = express();
pagesApp.disable('x-powered-by');
pagesApp.get('/', sendHomePage);
pagesApp.get('/task/:taskId', sendTaskPage);
pagesApp.get('/invite/:code', sendInvitePage);
LEGAL_PAGES.forEach((page) => pagesApp.get(`/${page}`, createLegalPageHandler(page)));
pagesApp.get('/.well-known/assetlinks.json', sendAndroidAssociation);
pagesApp.get('/.well-known/apple-app-site-association', sendAppleAssociation);
pagesApp.use(sendNotFoundPage);
pagesApp.use(handleMalformedUrl);

module.exports = { pagesApp };
